import { useMutation } from '@tanstack/react-query';

import { useOnline } from '@/hooks/device/useOnline';
import type { ApiFailure } from '@/services/api/failure';
import { newId } from '@/utils/ids';

interface ActionOptions<Input, Answer> {
  /** Passes `key` on as the request's idempotency key. */
  send(input: Input, key: string): Promise<Answer>;
  /** For cache updates: it runs even when the screen has closed meanwhile. */
  onDone?(answer: Answer, input: Input): void;
  onFailure?(failure: ApiFailure): void;
}

export interface Action<Input> {
  run(input: Input): void;
  busy: boolean;
  /** Offline: the action's button is disabled. */
  unavailable: boolean;
  /** A failure for want of a connection is not reported once the connection is back. */
  failure: ApiFailure | null;
}

/** For a write that is harmless to repeat and holds nothing typed, such as a read mark. Others use `useWrite`. */
export function useAction<Input, Answer>({
  send,
  onDone,
  onFailure,
}: ActionOptions<Input, Answer>): Action<Input> {
  const online = useOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => send(input, newId()),
    onSuccess: onDone,
    onError: onFailure,
  });
  const failure = online && error?.kind === 'offline' ? null : error;
  return { run: mutate, busy: isPending, unavailable: !online, failure };
}
