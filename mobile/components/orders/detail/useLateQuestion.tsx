import { daysBetween, showDate } from '@rqa/domain/calendar';
import { breaksPromise } from '@rqa/domain/order-flow';
import { counted } from '@rqa/domain/text';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';

interface LateQuestion {
  /** Null while production ends in time. */
  question: ReactElement | null;
  unanswered: boolean;
  acceptLate: boolean;
}

/** Asks the admin to accept a production date after the promised one. A yes holds for those two dates only. */
export function useLateQuestion(productionDue: string | null, promisedDate: string | null): LateQuestion {
  const [acceptedDates, setAcceptedDates] = useState<string | null>(null);
  if (!productionDue || !promisedDate || !breaksPromise(productionDue, promisedDate)) {
    return { question: null, unanswered: false, acceptLate: false };
  }
  const dates = `${productionDue} ${promisedDate}`;
  const acceptLate = acceptedDates === dates;
  const delay = counted(daysBetween(promisedDate, productionDue), 'day');
  const question = (
    <>
      <Notice
        kind="warning"
        message={`Production would end ${delay} after the promised date, ${showDate(promisedDate)}.`}
      />
      <ToggleRow
        label="Accept the late date"
        detail="Recorded in the order's history, in your name"
        value={acceptLate}
        onChange={(accepted) => setAcceptedDates(accepted ? dates : null)}
      />
    </>
  );
  return { question, unanswered: !acceptLate, acceptLate };
}
