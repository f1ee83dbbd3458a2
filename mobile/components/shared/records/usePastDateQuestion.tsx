import { daysBetween, showDate } from '@rqa/domain/calendar';
import { counted } from '@rqa/domain/text';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useToday } from '@/hooks/device/useClock';

/** Asks for a second look at a date before today, which is usually a slipped year. The server allows one. */
export function usePastDateQuestion(
  date: string | null,
  saved?: string | null,
): { question: ReactElement | null; unanswered: boolean } {
  const today = useToday();
  const [accepted, setAccepted] = useState<string | null>(null);
  if (!date || date >= today || date === saved) return { question: null, unanswered: false };
  const question = (
    <>
      <Notice
        kind="warning"
        title="Take a second look"
        message={`${showDate(date)} is in the past, ${counted(daysBetween(date, today), 'day')} ago.`}
      />
      <ToggleRow
        label={`Use ${showDate(date)} anyway`}
        value={accepted === date}
        onChange={(on) => setAccepted(on ? date : null)}
      />
    </>
  );
  return { question, unanswered: accepted !== date };
}
