import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import type { ReactElement } from 'react';

import { ApproveSheet } from './ApproveSheet';
import { NoteSheet } from './NoteSheet';
import { RejectSheet } from './RejectSheet';
import { CloseSheet, ReopenSheet, RestartSheet } from './SecondThoughtSheets';

export interface QuotationSheetProps {
  quotation: QuotationDetail;
  onClose: () => void;
}

const SHEETS = {
  approve: ApproveSheet,
  reject: RejectSheet,
  close: CloseSheet,
  reopen: ReopenSheet,
  restart: RestartSheet,
  note: NoteSheet,
};

export type SheetName = keyof typeof SHEETS;

export function QuotationSheet({ name, ...props }: QuotationSheetProps & { name: SheetName }): ReactElement {
  const Sheet = SHEETS[name];
  return <Sheet {...props} />;
}
