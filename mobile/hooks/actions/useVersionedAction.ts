import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import { useEffect, useRef, useState } from 'react';

import type { ApiFailure } from '@/services/api/failure';
import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toasts';

import { useAction, type Outcome } from './useAction';

type Versioned = LoadedVersion & { timeline?: readonly AuditEvent[] };

interface VersionedActionOptions<Subject, Fields, Answer> {
  latest: Subject;
  /** Gets the record afresh from the server. */
  refetch(): Promise<Subject | undefined>;
  /** Why the rules forbid this action on the record, or null. */
  ruleProblem?(record: Subject): string | null;
  /** What has happened to the record since it was seen, or null if nothing that matters. By default any change does. */
  changesSince?(seen: Subject, latest: Subject): readonly AuditEvent[] | null;
  send(body: Fields & LoadedVersion, key: string): Promise<Answer>;
  /** For cache updates: it runs even when the screen has closed meanwhile. */
  onSaved(answer: Answer): void;
  /** Shows a refusal at the form's fields, and says whether all of it found a place. */
  placeRefusal?(failure: ApiFailure): boolean;
  /** The toast's title for a failure that comes after the sheet or form has closed. */
  failureToast?: string;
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
  submit(fields: Fields, afterwards?: (answer: Answer) => void): Promise<Outcome<Answer>>;
}

export function eventsSince(seen: Versioned, latest: Versioned): AuditEvent[] {
  return latest.timeline?.slice(seen.timeline?.length) ?? [];
}

function anyChangeSince(seen: Versioned, latest: Versioned): AuditEvent[] | null {
  return latest.updatedAt === seen.updatedAt ? null : eventsSince(seen, latest);
}

/** An action tied to the version that was on screen when its sheet or form opened, until Reload. */
export function useVersionedAction<Subject extends Versioned, Fields, Answer>(
  options: VersionedActionOptions<Subject, Fields, Answer>,
): VersionedAction<Subject, Fields, Answer> {
  const { latest, refetch, ruleProblem, changesSince = anyChangeSince, send, onSaved } = options;
  const { placeRefusal, failureToast } = options;
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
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
      if (failureToast && !mounted.current) showToast('error', failureToast, { detail: failure.message });
      // Fetched so that the notice can say who did what.
      if (failure.kind === 'conflict') void refetch();
    },
  });

  const changes = changesSince(seen, latest);
  // After a save the newer version is this action's own, and the sheet or form is about to close.
  const busy = action.busy || (saved && changes !== null);
  // While a reply is awaited or was lost, the newer version may be this action's own. A repeat finds out.
  const undecided = busy || action.failure?.kind === 'offline';
  const outdated = action.conflict || (changes !== null && !undecided);
  const brokenRule = ruleProblem?.(seen) ?? null;

  return {
    seen,
    busy,
    disabled: outdated || action.unavailable || brokenRule !== null,
    offline: action.unavailable,
    missed: outdated ? (changes ?? []) : null,
    problem: brokenRule ?? action.failure?.message ?? null,
    reload() {
      void refetch().then((fresh) => {
        setSeen(fresh ?? latest);
        action.clearFailure();
      });
    },
    async submit(fields, afterwards) {
      const outcome = await action.run({ ...fields, updatedAt: (changes ? seen : latest).updatedAt });
      if (outcome.ok) afterwards?.(outcome.answer);
      else if (placeRefusal?.(outcome.failure)) action.clearFailure();
      return outcome;
    },
  };
}
