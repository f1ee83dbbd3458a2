import { priceLines } from '../src/lines.ts';

export const JEWELLERY = { type: 'jewellery', currency: 'INR' };
export const STONES = { type: 'raw_stone', currency: 'INR' };

export const CHAIN = [
  {
    key: 'gold',
    description: 'Rope chain',
    metal: '22K gold',
    basis: { kind: 'weight', grams: '19.37', rate: '12800' },
  },
  { key: 'making', description: 'Making 12%', basis: { kind: 'percent', percent: '12', of: ['gold'] } },
  { key: 'hallmark', description: 'Hallmarking', unitPrice: '45' },
  {
    key: 'gst',
    description: 'GST 3%',
    basis: { kind: 'percent', percent: '3', of: ['gold', 'making', 'hallmark'] },
  },
].map((line) => ({ quantity: 1, ...line }));

export const PARCEL = [
  {
    key: 'parcel',
    description: 'Emerald rough',
    quantity: 7,
    caratWeight: '49.93',
    basis: { kind: 'carat', rate: '5250' },
  },
];

export function revisionOf(lines, terms = JEWELLERY) {
  return { number: 1, ...priceLines(lines, terms).value, requestedDate: '2027-03-31', requirements: '' };
}

/** The same lines at the same prices, as a tool that knows nothing of bases sends them. */
export const plainly = (lines, terms = JEWELLERY) =>
  revisionOf(lines, terms).lines.map((line) => ({ ...line, basis: null }));
