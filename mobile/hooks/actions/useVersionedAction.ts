import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import { useState } from 'react';

import type { ApiFailure } from '@/services/api/failure';
import { playHaptic } from '@/services/device/haptics';

import { useAction } from './useAction';

type Versioned = LoadedVersion & { timeline?: readonly AuditEvent[] };

interface VersionedActionOptions<Subject, Fields, Answer> {
  latest: Subject;
  /** Gets the record afresh from the server. */
  refetch(): Promise<Subject | undefined>;
  /** Why the rules forbid this action on the record, or null. */
  ruleProblem(record: Subject): string | null;
  send(body: Fields & LoadedVersion, key: string): Promise<Answer>;
  /** For cache updates: it runs even when the screen has closed meanwhile. */
  onSaved(answer: Answer): void;
  /** Shows a refusal at the form's fields, and says whether all of it found a place. */
  placeRefusal?(failure: ApiFailure): boolean;
}

export interface ActionState {
  busy: boolean;
  disabled: boolean;
  offline: boolean;
  /** What has happened to the record since it was seen, or null while that version stands. */
  missed: readonly AuditEvent[] | null;
  /** A broken rule, or a failure that no field shows. */
  problem: string | null;
  /** Moves on to the record as it now stands. Whatever was typed stays. */
  reload(): void;
}

export interface VersionedAction<Subject, Fields, Answer> extends ActionState {
  /** The version that the admin is acting on, and so the one to show. */
  seen: Subject;
  submit(fields: Fields, afterwards: (answer: Answer) => void): Promise<void>;
}

/** An action tied to the version that was on screen when its sheet or form opened, until Reload. */
export function useVersionedAction<Subject extends Versioned, Fields, Answer>(
  options: VersionedActionOptions<Subject, Fields, Answer>,
): VersionedAction<Subject, Fields, Answer> {
  const { latest, refetch, ruleProblem, send, onSaved, placeRefusal } = options;
  const [seen, setSeen] = useState(latest);
  const [saved, setSaved] = useState(false);
  const action = useAction({
    send,
    onDone(answer) {
      setSaved(true);
      playHaptic('success');
      onSaved(answer);
    },
    onFailure(failure) {
      playHaptic('failure');
      // Fetched so that the notice can say who did what.
      if (failure.kind === 'conflict') void refetch();
    },
  });

  const busy = action.busy || saved;
  // While a reply is awaited or was lost, the newer version may be this action's own. A repeat finds out.
  const undecided = busy || action.failure?.kind === 'offline';
  const outdated = action.conflict || (latest.updatedAt !== seen.updatedAt && !undecided);
  const brokenRule = ruleProblem(seen);

  return {
    seen,
    busy,
    disabled: outdated || action.unavailable || brokenRule !== null,
    offline: action.unavailable,
    missed: outdated ? (latest.timeline?.slice(seen.timeline?.length) ?? []) : null,
    problem: brokenRule ?? action.failure?.message ?? null,
    reload() {
      void refetch().then((fresh) => {
        setSeen(fresh ?? latest);
        action.clearFailure();
      });
    },
    async submit(fields, afterwards) {
      const outcome = await action.run({ ...fields, updatedAt: seen.updatedAt });
      if (outcome.ok) afterwards(outcome.answer);
      else if (placeRefusal?.(outcome.failure)) action.clearFailure();
    },
  };
}
