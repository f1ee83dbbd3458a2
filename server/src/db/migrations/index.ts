import type { Migration } from 'kysely';
import * as people from './001-people.ts';
import * as quotations from './002-quotations.ts';
import * as chat from './003-chat.ts';
import * as orders from './004-orders.ts';
import * as activity from './005-activity.ts';
import * as socketEvents from './006-socket-events.ts';
import * as quickReads from './007-quick-reads.ts';
import * as noDueSpans from './008-no-due-spans.ts';
import * as idempotencyKeys from './009-idempotency-keys.ts';
import * as lineBasis from './010-line-basis.ts';
import * as closingAndNotes from './011-closing-and-notes.ts';
import * as threadList from './012-thread-list.ts';
import * as searchText from './013-search-text.ts';
import * as fileChecksums from './014-file-checksums.ts';
import * as reworkAndSharing from './015-rework-and-sharing.ts';
import * as endedSignIns from './016-ended-sign-ins.ts';
import * as company from './017-company.ts';
import * as decisionDate from './018-decision-date.ts';

/** Run in name order. A released migration never changes. */
export const migrations: Record<string, Migration> = {
  '001-people': people,
  '002-quotations': quotations,
  '003-chat': chat,
  '004-orders': orders,
  '005-activity': activity,
  '006-socket-events': socketEvents,
  '007-quick-reads': quickReads,
  '008-no-due-spans': noDueSpans,
  '009-idempotency-keys': idempotencyKeys,
  '010-line-basis': lineBasis,
  '011-closing-and-notes': closingAndNotes,
  '012-thread-list': threadList,
  '013-search-text': searchText,
  '014-file-checksums': fileChecksums,
  '015-rework-and-sharing': reworkAndSharing,
  '016-ended-sign-ins': endedSignIns,
  '017-company': company,
  '018-decision-date': decisionDate,
};
