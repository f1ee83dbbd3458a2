import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';

import { lazyScreen } from '@/components/shared/frames/lazy';
import { fetchFirstData } from '@/hooks/cache/firstData';
import { useAppSelector } from '@/hooks/device/useAppStore';
import { startSession } from '@/store/sessionLifecycle';

import { CrashBoundary } from './CrashBoundary';
import { watchLinkOwnership } from './linkOwnership';
import { Providers } from './Providers';
import { SignedInApp } from './SignedInApp';
import { forgetStartingLink } from './startingLink';

const SignIn = lazyScreen('SignInRoute');

function SessionGate(): ReactElement | null {
  const starting = useAppSelector(({ session }) => session.starting);
  const adminId = useAppSelector(({ session }) => session.admin?.id);
  const choseToLeave = useAppSelector(({ session }) => session.cause === 'chosen');
  useLayoutEffect(() => watchLinkOwnership(), []);
  useLayoutEffect(() => startSession(fetchFirstData), []);
  // After a forced sign-out the admin returns to where they were; after a chosen one, to the start.
  useEffect(() => {
    if (choseToLeave) forgetStartingLink();
  }, [choseToLeave]);

  if (starting) return null;
  return adminId ? <SignedInApp key={adminId} /> : <SignIn />;
}

export function AppRoot(): ReactElement {
  return (
    <Providers>
      <StatusBar style="dark" />
      <CrashBoundary>
        <SessionGate />
      </CrashBoundary>
    </Providers>
  );
}
