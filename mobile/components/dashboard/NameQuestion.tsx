import { placeholderName } from '@rqa/domain/roles';
import { useState, type ReactElement } from 'react';

import { lazySheet } from '@/components/shared/frames/lazy';
import { Notice } from '@/components/ui/Notice';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

const OwnNameSheet = lazySheet('OwnNameSheet');

/** For a super admin who was added from the command line. An invitation always gives a name. */
export function NameQuestion(): ReactElement {
  const { name, email, role } = useSignedInAdmin();
  const [answering, setAnswering] = useState(false);
  return (
    <>
      {role === 'super_admin' && name === placeholderName(email) && (
        <Notice
          icon="person-outline"
          title="What is your name?"
          message={`Until you say, the permanent record calls you “${name}”.`}
          action={{ label: 'Add your name', onPress: () => setAnswering(true) }}
        />
      )}
      {answering && <OwnNameSheet onClose={() => setAnswering(false)} />}
    </>
  );
}
