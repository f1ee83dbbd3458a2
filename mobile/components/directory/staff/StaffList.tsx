import { ADMIN_ROLE_LABELS } from '@rqa/domain/roles';
import { useState, type ReactElement } from 'react';

import { DirectoryList, type DirectoryLook } from '@/components/directory/DirectoryList';
import { useDirectory } from '@/hooks/directory/useDirectory';
import { useSignedInAdmin } from '@/hooks/auth/useSession';

import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

const LOOK: DirectoryLook = {
  directory: 'staff',
  title: 'Staff',
  icon: 'person-outline',
  hue: 'violet',
  noneYet: 'No admins yet.',
  addLabel: 'Invite admin',
};

export function StaffList(): ReactElement {
  const staff = useDirectory('staff');
  const ownId = useSignedInAdmin().id;
  const [inviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const member = staff.data?.find(({ id }) => id === openId);
  return (
    <>
      <DirectoryList
        look={LOOK}
        query={staff}
        describe={({ id, email, role }) => ({
          detail: email,
          tags: [ADMIN_ROLE_LABELS[role], ...(id === ownId ? ['You'] : [])],
        })}
        onOpen={({ id }) => setOpenId(id)}
        onAdd={() => setInviting(true)}
      />
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
      {member && <MemberSheet member={member} onClose={() => setOpenId(null)} />}
    </>
  );
}
