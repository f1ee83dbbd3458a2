import type { AuditEvent } from '@rqa/domain/schemas/audit';
import type { LoadedVersion } from '@rqa/domain/schemas/common';
import { useState } from 'react';

import { useAction } from './useAction';
import { useWrite, type Write, type WriteOptions } from './useWrite';

type Versioned = LoadedVersion & { timeline?: readonly AuditEvent[] };

interface VersionedActionOptions<Subject, Fields, Answer> extends WriteOptions<
  Fields & LoadedVersion,
  Answer
> {
  latest: Subject;
  /** Nothing has been typed yet, so a newer version is taken on without a Reload. */
  followsLatest?: boolean;
  /** Gets the record afresh from the server, or rejects. */
  refetch(): Promise<Subject | undefined>;
  /** Why the rules forbid this action on the record, or null. */
  ruleProblem?(record: Subject): string | null;
  /** What has happened to the record since it was seen, or null if nothing that matters. By default any change does. */
  changesSince?(seen: Subject, latest: Subject): readonly AuditEvent[] | null;
}

export interface VersionedAction<Subject, Fields> extends Write<Fields> {
  /** The version that the admin is acting on, and so the one to show. */
  seen: Subject;
  missed: readonly AuditEvent[] | null;
  reload(): void;
}

export function eventsSince(seen: Versioned, { timeline = [] }: Versioned): AuditEvent[] {
  const lastSeen = seen.timeline?.at(-1)?.id;
  return timeline.slice(timeline.findIndex(({ id }) => id === lastSeen) + 1);
}

function anyChangeSince(seen: Versioned, latest: Versioned): AuditEvent[] | null {
  return latest.updatedAt === seen.updatedAt ? null : eventsSince(seen, latest);
}

/** A write tied to the version that was on screen when its sheet or form opened, until Reload. */
export function useVersionedAction<Subject extends Versioned, Fields, Answer extends { id: string }>(
  options: VersionedActionOptions<Subject, Fields, Answer>,
): VersionedAction<Subject, Fields> {
  const { latest, refetch, ruleProblem, changesSince = anyChangeSince } = options;
  const [seen, setSeen] = useState(latest);
  if (options.followsLatest && seen.updatedAt !== latest.updatedAt) setSeen(latest);
  const write = useWrite({
    ...options,
    // Fetched so that the notice can say who did what. If that fails, Reload tries again.
    onRefused: ({ kind }) => kind === 'conflict' && void refetch().catch(() => undefined),
  });
  const reloading = useAction<void, Subject | undefined>({
    send: () => refetch(),
    onDone(fresh) {
      setSeen(fresh ?? latest);
      write.clearRefusal();
    },
  });

  const changes = changesSince(seen, latest);
  // A newer version may be this admin's own, while a write is unsettled and once it is saved.
  const own = write.held || write.saved;
  const outdated = write.refusal?.kind === 'conflict' || (changes !== null && !own);
  const brokenRule = ruleProblem?.(seen) ?? null;

  return {
    ...write,
    seen,
    // A saved form is about to close.
    busy: write.busy || (write.saved && options.afterSaved !== undefined),
    disabled: write.disabled || outdated || brokenRule !== null,
    missed: outdated ? (changes ?? []) : null,
    problem: brokenRule ?? write.problem,
    reload: () => reloading.run(),
    reloadProblem: reloading.failure?.message,
    submit: (fields) => write.submit({ ...fields, updatedAt: (changes ? seen : latest).updatedAt }),
  };
}
