import type { QuoteStatus } from '@rqa/domain/quotation-flow';

import type { Hue } from './theme';

export const QUOTE_STATUS_HUES: Record<QuoteStatus, Hue> = {
  submitted: 'blue',
  under_review: 'sky',
  revision_requested: 'amber',
  approved: 'green',
  rejected: 'red',
  converted: 'violet',
};
