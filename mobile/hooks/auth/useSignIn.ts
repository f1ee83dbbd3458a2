import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { CodeReceipt, TokenPair } from '@rqa/domain/schemas/auth';
import { WORDING } from '@rqa/domain/wording';

import { useOnline } from '@/hooks/device/useOnline';
import { requestCode, verifyCode } from '@/services/api/auth';
import type { ApiFailure } from '@/services/api/failure';
import { forgetAwaitedCode, saveAwaitedCode } from '@/services/storage/awaitedCode';
import { chooseServerAddress } from '@/services/storage/serverAddress';
import { signInWith } from '@/store/sessionLifecycle';

export interface CodeRequest {
  email: string;
  /** Given where the server's address is a setting. */
  address?: string;
}

const REFUSALS: Record<string, string> = { disabled: WORDING.accessDisabled, unknown: WORDING.unknownAdmin };

/** The failure in words, for as long as its cause lasts. */
export function useSignInProblem(failure: ApiFailure | null): string | undefined {
  const online = useOnline();
  if (!failure || (failure.kind === 'offline' && online)) return undefined;
  return REFUSALS[failure.code] ?? Object.values(failure.fields)[0] ?? failure.message;
}

export function useCodeRequest(): UseMutationResult<CodeReceipt, ApiFailure, CodeRequest> {
  return useMutation({
    async mutationFn({ email, address }) {
      if (address) await chooseServerAddress(address);
      const receipt = await requestCode(email);
      // A full disk must not stop the sign-in.
      await saveAwaitedCode({ email, ...receipt }).catch(() => undefined);
      return receipt;
    },
  });
}

export function useCodeCheck({ email, address }: CodeRequest): UseMutationResult<void, ApiFailure, string> {
  // A code works once, so if the connection fails just after it was taken, the next try reuses its tokens.
  const granted = useRef<TokenPair | null>(null);
  return useMutation({
    async mutationFn(code) {
      if (address) await chooseServerAddress(address);
      granted.current ??= await verifyCode(email, code);
      await forgetAwaitedCode();
      await signInWith(granted.current);
    },
  });
}
