import type { Basis } from './basis.ts';

/**
 * What a person enters on a line. Schemas, form, drafts, comparison, storage and partners' views are all typed
 * against this, so a new field does not compile until each of them handles it.
 */
export interface LineContent {
  description: string;
  quantity: number;
  unitPrice: string;
  metal: string | null;
  stoneType: string | null;
  caratWeight: string | null;
  basis: Basis | null;
}

export type LineField = keyof LineContent;

export const LINE_FIELD_LABELS: Record<LineField, string> = {
  description: 'Description',
  quantity: 'Quantity',
  unitPrice: 'Unit price',
  metal: 'Metal',
  stoneType: 'Stone type',
  caratWeight: 'Carat weight',
  basis: 'Priced by',
};

export const LINE_FIELDS = Object.keys(LINE_FIELD_LABELS) as LineField[];
