import { ORDER_PATH, type OrderStage } from '@rqa/domain/order-flow';
import { beforeAll } from 'vitest';
import type { Client } from './client.ts';
import { upload } from './files.ts';
import { approved } from './quotations.ts';
import { withCompany, type TestPartner } from './server.ts';

interface Parties {
  admin: Client;
  store: Client;
}

export function withWorkshop() {
  const company = withCompany() as ReturnType<typeof withCompany> & { unit: TestPartner };
  beforeAll(async () => void (company.unit = await company.server.addUnit(company.admin)));
  return company;
}

export async function attach(store: Client, quotationId: string, kind = 'sales_receipt') {
  const { url } = await upload(store);
  return store.post(`/partner/quotations/${quotationId}/documents`, { kind, fileUrl: url });
}

/** An approved quotation whose receipt is verified. */
export async function confirmable(parties: Parties, fields?: object) {
  const quotation = await approved(parties, fields);
  const { id, updatedAt } = await attach(parties.store, quotation.id);
  await parties.admin.post(`/documents/${id}/verify`, { updatedAt });
  return quotation;
}

export const act = (admin: Client, order: { id: string; updatedAt: number }, action: string, body?: object) =>
  admin.post(`/orders/${order.id}/${action}`, { updatedAt: order.updatedAt, ...body });

export const tryTo = (
  admin: Client,
  order: { id: string; updatedAt: number },
  action: string,
  body?: object,
) => admin.send('POST', `/orders/${order.id}/${action}`, { updatedAt: order.updatedAt, ...body });

/** A new order, taken as far as this stage. It is promised for the last day of 2099. */
export async function orderAt(
  stage: OrderStage,
  parties: Parties & { unit: { id: string } },
  { productionDue = '2099-12-01', ...fields }: Record<string, unknown> = {},
) {
  const { admin, unit } = parties;
  const { id, updatedAt } = await confirmable(parties, { requestedDate: '2099-12-31', ...fields });
  let order = await admin.post(`/quotations/${id}/confirm-order`, { updatedAt });
  if (stage === 'cancelled') return act(admin, order, 'cancel', { reason: 'Withdrawn' });
  for (const status of ORDER_PATH.slice(1, ORDER_PATH.indexOf(stage) + 1)) {
    if (status === 'assigned') order = await act(admin, order, 'assign', { unitId: unit.id, productionDue });
    else if (status === 'dispatched') order = await act(admin, order, 'dispatch', { carrier: 'Sequel' });
    else if (status === 'completed') order = await act(admin, order, 'complete');
    else order = await act(admin, order, 'advance', { status });
  }
  return order;
}
