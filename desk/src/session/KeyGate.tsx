import type { PartnerProfile } from '@rqa/domain/schemas/partner-profile';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Refused } from '../api/http.ts';
import { acceptKey, currentKey, hasEarlierKey, onDeviceForgotten, returnToEarlierKey } from '../api/key.ts';
import { PROFILE_PATH, useRecord } from '../api/queries.ts';
import { ProfileContext } from '../hooks/usePartner.ts';
import { Loaded } from '../ui/Loaded.tsx';
import { ForgetDevice } from './ForgetDevice.tsx';

function Doorstep({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <main className="doorstep">
      <h1>{title}</h1>
      {children}
    </main>
  );
}

function CheckedKey({ children }: { children: ReactNode }): ReactElement {
  const profile = useRecord<PartnerProfile>(PROFILE_PATH);
  const accepted = profile.isSuccess;
  useEffect(() => {
    if (accepted) acceptKey();
  }, [accepted]);
  useEffect(() => onDeviceForgotten(() => location.reload()), []);

  if (profile.error instanceof Refused && [401, 403].includes(profile.error.status)) {
    return (
      <Doorstep title="This link no longer works">
        <p role="alert">
          Its key has been revoked, or the link was cut short. Ask head office for a new one.
        </p>
        {hasEarlierKey() && <button onClick={returnToEarlierKey}>Use the earlier link</button>}
        <ForgetDevice />
      </Doorstep>
    );
  }
  if (profile.data) return <ProfileContext value={profile.data}>{children}</ProfileContext>;
  return (
    <Doorstep title="Quotation desk">
      <Loaded query={profile}>{() => null}</Loaded>
    </Doorstep>
  );
}

/** Shows its children only while this browser holds a key that the server accepts. */
export function KeyGate({ children }: { children: ReactNode }): ReactElement {
  if (currentKey()) return <CheckedKey>{children}</CheckedKey>;
  return (
    <Doorstep title="Quotation desk">
      <p>
        Open the link that head office sent to your store or workshop. If you have none, ask them for one.
      </p>
    </Doorstep>
  );
}
