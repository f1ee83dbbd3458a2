import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { backoffMs } from '@/config/network';
import { toFailure, type ApiFailure } from '@/services/api/failure';
import { newId } from '@/utils/ids';

import { useOnline } from '@/hooks/device/useOnline';

const RETRIES_AFTER_A_LOST_REPLY = 2;

interface ActionOptions<Input, Answer> {
  /** Passes `key` on as the request's idempotency key. */
  send(input: Input, key: string): Promise<Answer>;
  /** For cache updates: it runs even when the screen has closed meanwhile. */
  onDone?(answer: Answer, input: Input): void;
  onFailure?(failure: ApiFailure, input: Input): void;
  /** False for the few routes that ignore idempotency keys, where a blind repeat would act twice. */
  repeatable?: boolean;
}

export type Outcome<Answer> = { ok: true; answer: Answer } | { ok: false; failure: ApiFailure };

export interface Action<Input, Answer> {
  /** Never rejects. Repeating it with the same input while it runs, as a double tap does, sends nothing more. */
  run(input: Input): Promise<Outcome<Answer>>;
  busy: boolean;
  /** Offline: the action's button is disabled. */
  unavailable: boolean;
  failure: ApiFailure | null;
  /** The record changed since it was loaded. */
  conflict: boolean;
  clearFailure(): void;
}

interface Attempt<Answer> {
  body: string | undefined;
  key: string;
  running: Promise<Outcome<Answer>> | null;
}

/**
 * Every write goes through here. One input keeps one idempotency key until it succeeds, across automatic
 * and manual retries, so a lost reply never turns into a second write or a false conflict.
 */
export function useAction<Input, Answer>(options: ActionOptions<Input, Answer>): Action<Input, Answer> {
  const { send, onDone, onFailure, repeatable = true } = options;
  const online = useOnline();
  const latest = useRef<Attempt<Answer> | null>(null);

  const mutation = useMutation({
    mutationFn: ({ input, key }: { input: Input; key: string }) =>
      send(input, key).catch((error: unknown) => Promise.reject(toFailure(error))),
    retry: (failures, { kind }) => repeatable && kind === 'offline' && failures < RETRIES_AFTER_A_LOST_REPLY,
    retryDelay: backoffMs,
    onSuccess: (answer, { input }) => onDone?.(answer, input),
    onError: (failure, { input }) => onFailure?.(failure, input),
  });

  const run = (input: Input): Promise<Outcome<Answer>> => {
    const body = JSON.stringify(input);
    const earlier = latest.current;
    const attempt = earlier && earlier.body === body ? earlier : { body, key: newId(), running: null };
    latest.current = attempt;
    if (attempt.running) return attempt.running;

    attempt.running = mutation.mutateAsync({ input, key: attempt.key }).then(
      (answer): Outcome<Answer> => {
        if (latest.current === attempt) latest.current = null;
        return { ok: true, answer };
      },
      (error: unknown): Outcome<Answer> => {
        attempt.running = null;
        return { ok: false, failure: toFailure(error) };
      },
    );
    return attempt.running;
  };

  return {
    run,
    busy: mutation.isPending,
    unavailable: !online,
    failure: mutation.error,
    conflict: mutation.error?.kind === 'conflict',
    clearFailure: mutation.reset,
  };
}
