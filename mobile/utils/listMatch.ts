import { dateIn } from '@rqa/domain/calendar';
import type { QuotationSummary } from '@rqa/domain/schemas/quotations';
import { countCodePoints, foldText } from '@rqa/domain/text';

import type { ListChoices } from '@/store/filters';

type SharedField =
  'id' | 'ref' | 'storeId' | 'storeName' | 'storeCode' | 'customerLabel' | 'type' | 'createdAt';
export type MatchableRow = Pick<QuotationSummary, SharedField> & { status: string; unitId?: string | null };

const SHORTEST_SUBSTRING = 3;

function matchesSearch(row: MatchableRow, search: string): boolean {
  const wanted = foldText(search);
  const texts = [row.ref, row.customerLabel, row.storeName, row.storeCode].map(foldText);
  return countCodePoints(wanted) >= SHORTEST_SUBSTRING
    ? texts.some((text) => text.includes(wanted))
    : texts.some((text) => text.split(/[\s-]/).some((word) => word.startsWith(wanted)));
}

/**
 * Whether a row that came over the socket belongs in the list, judged without asking the server. It only
 * decides what counts as an arrival; the rows shown always come from the server.
 */
export function fitsChoices(row: MatchableRow, choices: ListChoices, timeZone: string): boolean {
  const { statuses, storeId, unitId, type, from, to, search } = choices;
  const day = dateIn(timeZone, row.createdAt);
  return (
    (statuses.length === 0 || statuses.includes(row.status)) &&
    (!storeId || row.storeId === storeId) &&
    (!unitId || row.unitId === unitId) &&
    (!type || row.type === type) &&
    (!from || day >= from) &&
    (!to || day <= to) &&
    matchesSearch(row, search)
  );
}
