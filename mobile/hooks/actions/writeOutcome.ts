import type { ApiFailure } from '@/services/api/failure';
import { playHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toasts';
import { openTabChannel } from '@/services/storage/otherTabs';
import { appStore } from '@/store/appStore';
import { draftDiscarded, draftSaved } from '@/store/drafts';
import { writeChanged, writeRemoved, type PendingWrite } from '@/store/pendingWrites';
import type { Unsubscribe } from '@/utils/signal';
import { WRITE_TITLES } from '@/utils/writeWording';

export type WriteOutcome =
  | { kind: 'saved'; recordId: string }
  | { kind: 'refused'; failure: ApiFailure }
  | { kind: 'notSent' | 'unknown'; cause?: string };

type Action = Pick<PendingWrite, 'label'> & { subject: Pick<PendingWrite['subject'], 'id' | 'part'> };
/** Returns whether the admin has its sheet or form in front of them. */
type Watcher = (outcome: WriteOutcome) => boolean;

const watchers = new Map<string, Watcher>();
const nameOf = ({ subject, label }: Action): string => `${subject.id} ${subject.part} ${label}`;

/** Whichever tab settles a write first removes it for all, and a form left open elsewhere would send it again. */
const savedWrites = openTabChannel<{ name: string; outcome: WriteOutcome }>('rqa-saved-writes');

/** A form gets the outcome of its action even if it was closed and reopened, or the app restarted, meanwhile. */
export function watchOutcome(action: Action, watcher: Watcher): Unsubscribe {
  const name = nameOf(action);
  watchers.set(name, watcher);
  const stopListening = savedWrites.listen((saved) => saved.name === name && watcher(saved.outcome));
  return () => {
    stopListening();
    if (watchers.get(name) === watcher) watchers.delete(name);
  };
}

/** What was typed after the write left is not part of it, and stays. */
function dropSentDrafts({ drafts }: PendingWrite): void {
  for (const [name, { sent, remainder }] of Object.entries(drafts)) {
    const current = appStore.getState().drafts[name];
    const unchanged = JSON.stringify(current) === JSON.stringify(sent);
    if (unchanged || remainder === null) appStore.dispatch(draftDiscarded(name));
    else if (remainder !== undefined) appStore.dispatch(draftSaved({ name, value: remainder }));
  }
}

/** Records how a write ended and tells the admin: in its form if that is in view, and otherwise by a toast. */
export function finishWrite(key: string, outcome: WriteOutcome): void {
  const write = appStore.getState().pendingWrites[key];
  // Another tab has finished it, or its admin has signed out and settles it at the next sign-in.
  if (!write) return;
  const what = `${write.label} · ${write.subject.name}`;
  if (outcome.kind === 'saved') {
    dropSentDrafts(write);
    savedWrites.send({ name: nameOf(write), outcome });
  }
  const inView = watchers.get(nameOf(write))?.(outcome) ?? false;
  playHaptic(outcome.kind === 'saved' ? 'success' : 'failure');

  if (outcome.kind === 'saved' || (outcome.kind === 'refused' && inView)) {
    appStore.dispatch(writeRemoved(key));
    if (!inView) showToast('success', 'Saved', { detail: what });
    return;
  }
  const { kind: state, cause } =
    outcome.kind === 'refused' ? ({ kind: 'notSent', cause: outcome.failure.message } as const) : outcome;
  appStore.dispatch(writeChanged({ key, state, cause }));
  if (!inView) showToast('error', WRITE_TITLES[state], { detail: what });
}
