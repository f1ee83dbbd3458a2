import { useNavigation } from '@react-navigation/native';
import type { AuditEvent } from '@rqa/domain/schemas/audit';
import { useEffect, useEffectEvent, useState } from 'react';

import { useOnline } from '@/hooks/device/useOnline';
import type { ApiFailure } from '@/services/api/failure';
import { appStore } from '@/store/appStore';
import { isUnsettled, writeTo, type PendingWrite, type WriteSubject } from '@/store/pendingWrites';
import { newId } from '@/utils/ids';

import { usePendingWrite } from './usePendingWrite';
import { watchOutcome, type WriteOutcome } from './writeOutcome';
import { sendWrite } from './writeSender';

/** What an action needs of the form or draft that feeds it. */
export interface FormLink {
  /** This draft is dropped once the write is known to be saved. */
  draftName?: string;
  /** Shows a refusal at the form's fields, and says whether all of it found a place. */
  placeRefusal?(failure: ApiFailure): boolean;
}

/** What a sheet or form hands to its action. */
export interface ActionLink {
  form?: FormLink;
  /** Closes the form or navigates. It runs only while the form is mounted and its screen is in front. */
  afterSaved?(recordId: string): void;
}

export interface WriteOptions<Input, Answer> extends ActionLink {
  subject: WriteSubject;
  /** A noun that tells this action from the subject's others, such as "Approval". */
  label: string;
  /** Passes `key` on as the request's idempotency key. */
  send(input: Input, key: string): Promise<Answer>;
  /** Puts the reply into the cache, even if the screen has closed. With no reply, the subject is reloaded instead. */
  onSaved(answer: Answer): void;
  onRefused?(failure: ApiFailure): void;
  /** Drafts besides the form's that the write uses up. */
  otherDrafts?: string[];
  /** For a route that ignores idempotency keys. A lost reply then ends as unknown. */
  unsettleable?: boolean;
}

/** All that a notice and a button need to know of an action. */
export interface ActionState {
  busy: boolean;
  disabled: boolean;
  offline: boolean;
  /** A write to the subject, by this action or another, that is not known to be saved. */
  pending: PendingWrite | undefined;
  /** That write may yet turn out to be saved. */
  held: boolean;
  /** A broken rule, or a refusal that no field shows. */
  problem: string | null;
  /** What has happened to the record since it was seen, or null while that version stands. */
  missed?: readonly AuditEvent[] | null;
  /** Moves on to the record as it now stands. Whatever was typed stays. */
  reload?(): void;
  /** Why the last reload failed, which leaves the version as it was. */
  reloadProblem?: string;
}

export interface Write<Input> extends ActionState {
  /** Sends nothing while the subject is held, as on a double tap. Never rejects. */
  submit(input: Input): Promise<void>;
  saved: boolean;
  refusal: ApiFailure | null;
  clearRefusal(): void;
}

/** A write that is saved, not saved, or not known yet, and says which. It outlasts its screen and the app. */
export function useWrite<Input, Answer extends { id: string }>(
  options: WriteOptions<Input, Answer>,
): Write<Input> {
  const { subject, label, form, otherDrafts = [], unsettleable } = options;
  const { id, part } = subject;
  const navigation = useNavigation();
  const online = useOnline();
  const pending = usePendingWrite(id, part);
  const [saved, setSaved] = useState(false);
  const [refusal, setRefusal] = useState<ApiFailure | null>(null);

  const afterSaved = useEffectEvent((recordId: string) => options.afterSaved?.(recordId));
  const show = useEffectEvent((outcome: WriteOutcome) => {
    if (outcome.kind === 'saved') setSaved(true);
    if (outcome.kind !== 'refused') return;
    if (!form?.placeRefusal?.(outcome.failure)) setRefusal(outcome.failure);
    options.onRefused?.(outcome.failure);
  });
  useEffect(() => {
    let stopWaiting: (() => void) | undefined;
    const stopWatching = watchOutcome({ subject: { id, part }, label }, (outcome) => {
      const inView = navigation.isFocused();
      show(outcome);
      if (outcome.kind !== 'saved') return inView;
      if (inView) afterSaved(outcome.recordId);
      else {
        stopWaiting = navigation.addListener('focus', () => {
          stopWaiting?.();
          afterSaved(outcome.recordId);
        });
      }
      return inView;
    });
    return () => {
      stopWatching();
      stopWaiting?.();
    };
  }, [id, part, label, navigation]);

  const held = pending !== undefined && isUnsettled(pending);
  const busy = pending?.state === 'sending' && pending.label === label;
  return {
    pending,
    held,
    busy,
    disabled: !online || (held && !busy),
    offline: !online,
    problem: refusal?.message ?? null,
    saved,
    refusal,
    clearRefusal: () => setRefusal(null),
    async submit(input) {
      const { pendingWrites, drafts } = appStore.getState();
      const earlier = writeTo(pendingWrites, subject);
      if (earlier && isUnsettled(earlier)) return;
      setSaved(false);
      setRefusal(null);
      const typed = [form?.draftName ?? [], otherDrafts].flat().filter((name) => name in drafts);
      const write: PendingWrite = {
        // The offline cache gives first place to a record whose id ends the name of a stored entry.
        key: `${newId()}:${id}`,
        subject,
        label,
        sentAt: Date.now(),
        state: 'sending',
        drafts: Object.fromEntries(typed.map((name) => [name, { sent: drafts[name] }])),
        unsettleable,
      };
      await sendWrite(write, (key) => options.send(input, key), options.onSaved);
    },
  };
}
