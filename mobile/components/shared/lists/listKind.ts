import type { QuoteSort } from '@rqa/domain/quotation-flow';

import type { IconName } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/OptionSheet';
import type { RecordListName } from '@/hooks/lists/useRecordList';

/** All that differs between the quotation list and the order list, but for their rows. */
export interface ListKind {
  name: RecordListName;
  title: string;
  filterRoute: 'QuotationFilters' | 'OrderFilters';
  icon: IconName;
  /** Shown while the company has no such record at all. */
  noneYet: string;
  /** Every status, in the order in which it is offered. */
  statusLabels: Record<string, string>;
  sorts: readonly Option<QuoteSort>[];
  /** What the date range is the date of, such as "Submitted". */
  datesLabel: string;
  /** Whether it can also be filtered by unit and by overdue. */
  inProduction?: boolean;
}
