import type { Colleague, OfficeNoteBody } from '@rqa/domain/schemas/office-notes';
import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { useQuery } from '@tanstack/react-query';

import { useWrite, type ActionLink, type Write } from '@/hooks/actions/useWrite';
import { cacheKeys } from '@/hooks/cache/cacheKeys';
import { showSavedRecord } from '@/hooks/cache/recordCache';
import { addOfficeNote, fetchColleagues } from '@/services/api/quotations';

export function useNewNote({ id, ref }: QuotationDetail, link: ActionLink): Write<OfficeNoteBody> {
  return useWrite({
    ...link,
    subject: { type: 'quotation', id, name: ref },
    label: 'Note',
    send: (body: OfficeNoteBody, key) => addOfficeNote(id, body, key),
    onSaved: (saved) => showSavedRecord('quotation', saved),
  });
}

/** The other active admins. Undefined until they have loaded. */
export function useColleagues(): Colleague[] | undefined {
  return useQuery({
    queryKey: cacheKeys.staff.colleagues,
    queryFn: ({ signal }) => fetchColleagues(signal),
    refetchOnMount: 'always',
  }).data?.items;
}
