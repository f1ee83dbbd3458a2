import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useOnline } from '@/hooks/device/useOnline';
import { useListExport } from '@/hooks/lists/useListExport';
import type { RecordListName } from '@/hooks/lists/useRecordList';
import type { ListParams } from '@/services/api/paging';

export function ExportButton({ list, params }: { list: RecordListName; params: ListParams }): ReactElement {
  const { busy, start } = useListExport(list, params);
  return (
    <Button
      label="Export"
      accessibleName={`Export ${list}`}
      icon="download-outline"
      variant="plain"
      compact
      busy={busy}
      disabled={!useOnline()}
      onPress={start}
    />
  );
}
