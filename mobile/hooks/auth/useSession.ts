import type { Profile } from '@rqa/domain/schemas/auth';

import { useAppSelector } from '@/hooks/device/useAppStore';

/** For every screen but Sign in. The role is the access token's. */
export function useSignedInAdmin(): Profile {
  const admin = useAppSelector((state) => state.session.admin);
  if (!admin) throw new Error('useSignedInAdmin was called while nobody is signed in');
  return admin;
}

export function useIsSuperAdmin(): boolean {
  return useSignedInAdmin().role === 'super_admin';
}
