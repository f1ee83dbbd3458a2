import { spreadsheetName, SPREADSHEET_TYPE } from '@rqa/domain/spreadsheet';
import { useMutation } from '@tanstack/react-query';

import { useToday } from '@/hooks/device/useClock';
import { fetchListExport } from '@/services/api/files';
import type { ListParams } from '@/services/api/paging';
import { shareFile } from '@/services/device/fileSharing';
import { showToast } from '@/services/device/toasts';

import type { RecordListName } from './useRecordList';

/** Saves or shares the list, as it is filtered and sorted, as a spreadsheet. */
export function useListExport(list: RecordListName, params: ListParams): { busy: boolean; start(): void } {
  const name = spreadsheetName(list, useToday());
  const { mutate, isPending } = useMutation({
    mutationFn: async () => shareFile(name, SPREADSHEET_TYPE, await fetchListExport(list, params)),
    onError: ({ message }) => showToast('error', 'Could not export', { detail: message }),
  });
  return { busy: isPending, start: () => mutate() };
}
