import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { TokenPair } from '@rqa/domain/schemas/auth';
import { WORDING } from '@rqa/domain/wording';

import { requestCode, verifyCode } from '@/services/api/auth';
import type { ApiFailure } from '@/services/api/failure';
import { chooseServerAddress } from '@/services/storage/serverAddress';
import { signInWith } from '@/store/sessionLifecycle';

export interface CodeRequest {
  email: string;
  /** Given where the server's address is a setting. */
  address?: string;
}

const REFUSALS: Record<string, string> = { disabled: WORDING.accessDisabled, unknown: WORDING.unknownAdmin };

export function signInProblem(failure: ApiFailure): string {
  return REFUSALS[failure.code] ?? Object.values(failure.fields)[0] ?? failure.message;
}

export function useCodeRequest(): UseMutationResult<unknown, ApiFailure, CodeRequest> {
  return useMutation({
    async mutationFn({ email, address }) {
      if (address) await chooseServerAddress(address);
      return requestCode(email);
    },
  });
}

export function useCodeCheck(email: string): UseMutationResult<void, ApiFailure, string> {
  // A code works once, so if the connection fails just after it was taken, the next try reuses its tokens.
  const granted = useRef<TokenPair | null>(null);
  return useMutation({
    async mutationFn(code) {
      granted.current ??= await verifyCode(email, code);
      await signInWith(granted.current);
    },
  });
}
