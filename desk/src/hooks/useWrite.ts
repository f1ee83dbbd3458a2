import type { Settlement } from '@rqa/domain/schemas/idempotency';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';

import { ANSWER_TIMEOUT_MS, postJson, Refused } from '../api/http.ts';
import { refresh } from '../api/queries.ts';
import { useStored } from './useStored.ts';

interface PendingWrite {
  key: string;
  sentAt: number;
}

export interface Write {
  /** Does nothing while an earlier one is pending, so a double click writes once. */
  send(body: unknown): void;
  /** Sent, with no outcome yet. The form is locked meanwhile. */
  pending: boolean;
  /** No reply came, and the server is being asked what became of it. */
  unconfirmed: boolean;
  problem: string | null;
  /** A refusal's problems by field. */
  fields: Record<string, string>;
  clearProblem(): void;
}

const NOT_DONE = {
  never: 'Not sent. Nothing was saved, so you can send it again.',
  unknown: 'It is not known whether this was saved. Look at the record before you send it again.',
};
const SETTLE_RETRY_MS = 2000;

/** A POST to `path` that happens at most once, whatever becomes of its reply or of this page. */
export function useWrite(path: string, onSaved: (recordId: string) => void): Write {
  const pending = useStored<PendingWrite>(`pending:${path}`);
  const [problem, setProblem] = useState<Refused | string | null>(null);

  /** `recordId` is null if nothing was saved. */
  const finish = (key: string, recordId: string | null): void => {
    // A write that was settled meanwhile has given up the form, which may hold the next draft or write by now.
    if (pending.read()?.key === key) {
      if (recordId !== null) onSaved(recordId);
      pending.set(null);
    }
    refresh('/partner/');
  };
  const mutation = useMutation({
    mutationFn: ({ body, key }: { body: unknown; key: string }) => postJson<{ id: string }>(path, body, key),
    onSuccess: ({ id }, { key }) => finish(key, id),
    onError(error, { key }) {
      if (!(error instanceof Refused)) return;
      finish(key, null);
      setProblem(error);
    },
  });

  // A write that another tab has just sent is that tab's to settle: settling would cancel it on its way.
  // This tab takes it over once the other would have stopped waiting, since that one may have been closed.
  const pendingKey = pending.value?.key;
  const [adoptedKey, adopt] = useState(pendingKey);
  useEffect(() => {
    const timer = setTimeout(() => adopt(pendingKey), ANSWER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pendingKey]);
  const isOwn = pendingKey === mutation.variables?.key ? !mutation.isPending : pendingKey === adoptedKey;
  const unconfirmed = isOwn ? pending.value : null;
  useQuery({
    queryKey: ['settlement', unconfirmed?.key],
    enabled: unconfirmed !== null,
    async queryFn() {
      const { key, sentAt } = unconfirmed as PendingWrite;
      const ageMs = Math.max(0, Date.now() - sentAt);
      const { outcome, recordId } = await postJson<Settlement>('/idempotency-keys/settle', { key, ageMs });
      finish(key, outcome === 'done' ? (recordId ?? '') : null);
      if (outcome !== 'done') setProblem(NOT_DONE[outcome]);
      return outcome;
    },
    retry: true,
    retryDelay: SETTLE_RETRY_MS,
  });

  return {
    send(body) {
      if (pending.read()) return;
      const key = uuid();
      setProblem(null);
      mutation.mutate({ body, key });
      pending.set({ key, sentAt: Date.now() });
    },
    pending: pending.value !== null,
    unconfirmed: unconfirmed !== null,
    problem: problem instanceof Refused ? problem.message : problem,
    fields: problem instanceof Refused ? problem.fields : {},
    clearProblem: () => setProblem(null),
  };
}
