import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { lazySheet } from '@/components/shared/frames/lazy';

import { ApproveSheet } from './ApproveSheet';

export interface QuotationSheetProps {
  quotation: QuotationDetail;
  onClose: () => void;
}

const SHEETS = {
  approve: ApproveSheet,
  reject: lazySheet('RejectSheet'),
  close: lazySheet('CloseSheet'),
  reopen: lazySheet('ReopenSheet'),
  restart: lazySheet('RestartSheet'),
  note: lazySheet('NoteSheet'),
};

export type SheetName = keyof typeof SHEETS;

export function QuotationSheet({ name, ...props }: QuotationSheetProps & { name: SheetName }): ReactElement {
  const Sheet = SHEETS[name];
  return <Sheet {...props} />;
}
