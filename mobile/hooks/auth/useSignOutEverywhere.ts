import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { signOutElsewhere } from '@/services/api/auth';
import type { ApiFailure } from '@/services/api/failure';
import { signOut } from '@/store/sessionLifecycle';

/** This device goes last, so that after a lost reply it is still signed in, and can ask again. */
export function useSignOutEverywhere(): UseMutationResult<unknown, ApiFailure, void> {
  return useMutation({ mutationFn: signOutElsewhere, onSuccess: () => void signOut() });
}
