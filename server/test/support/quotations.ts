import type { Client } from './client.ts';

export const RING = { description: 'Gold ring', quantity: 1, unitPrice: '25000.00' };

export function submission(fields: object = {}) {
  return {
    customerLabel: 'Asha Rao',
    type: 'jewellery',
    requirements: 'Size 12',
    requestedDate: '2027-03-31',
    currency: 'INR',
    lines: [RING],
    ...fields,
  };
}

interface Parties {
  admin: Client;
  store: Client;
}

export const submitted = ({ store }: Pick<Parties, 'store'>, fields?: object) =>
  store.post('/partner/quotations', submission(fields));

export async function underReview(parties: Parties, fields?: object) {
  const { id } = await submitted(parties, fields);
  return parties.admin.post(`/quotations/${id}/open`);
}

export async function approved(parties: Parties, fields?: object) {
  const { id, updatedAt } = await underReview(parties, fields);
  return parties.admin.post(`/quotations/${id}/approve`, { updatedAt });
}

export async function closed(parties: Parties, fields?: object) {
  const { id, updatedAt } = await approved(parties, fields);
  return parties.admin.post(`/quotations/${id}/close`, { updatedAt, reason: 'Customer withdrew' });
}
