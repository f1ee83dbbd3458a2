import { expect, type Page } from '@playwright/test';
import type { DocumentKind } from '@rqa/domain/documents';
import { ORDER_PATH, ORDER_STAGE_LABELS, type OrderStage } from '@rqa/domain/order-flow';
import type { QuoteDocument } from '@rqa/domain/schemas/files';
import type { OrderDetail } from '@rqa/domain/schemas/orders';
import type { QuotationDetail, SubmissionBody } from '@rqa/domain/schemas/quotations';

import type { Client } from '../../server/test/support/client.ts';
import { upload } from '../../server/test/support/files.ts';
import { daysFromToday, type Company } from './company.ts';

const PDF = new TextEncoder().encode('%PDF-1.4\n%%EOF\n');

export async function uploadDocument(
  store: Client,
  quotationId: string,
  name = 'receipt.pdf',
  kind: DocumentKind = 'sales_receipt',
  bytes: Uint8Array = PDF,
): Promise<QuoteDocument> {
  const { url } = await upload(store, bytes, name);
  return store.post(`/partner/quotations/${quotationId}/documents`, { kind, fileUrl: url });
}

/** An approved quotation of store S01, with its sales receipt verified. */
export async function readyToOrder(
  company: Company,
  fields: Partial<SubmissionBody> = {},
): Promise<QuotationDetail> {
  const { id } = await company.submit(fields);
  await company.decide(id, 'approve');
  const receipt = await uploadDocument((await company.store()).api, id);
  await company.admin.post(`/documents/${receipt.id}/verify`, { updatedAt: receipt.updatedAt });
  return company.admin.get(`/quotations/${id}`);
}

/** Acts on the order as it now stands. */
export async function actOn(
  admin: Client,
  { id }: { id: string },
  action: string,
  body = {},
): Promise<OrderDetail> {
  const { updatedAt } = await admin.get(`/orders/${id}`);
  return admin.post(`/orders/${id}/${action}`, { updatedAt, ...body });
}

/** An order, promised in 30 days, taken as far as `stage`. Past `confirmed` it needs a unit. */
export async function orderAt(
  company: Company,
  stage: (typeof ORDER_PATH)[number],
  {
    unit,
    productionDue = daysFromToday(20),
    ...fields
  }: Partial<SubmissionBody> & { unit?: { id: string }; productionDue?: string } = {},
): Promise<OrderDetail> {
  const { id, updatedAt } = await readyToOrder(company, fields);
  let order = await company.admin.post(`/quotations/${id}/confirm-order`, { updatedAt });
  const actions: Partial<Record<OrderStage, [string, object]>> = {
    assigned: ['assign', { unitId: unit?.id, productionDue }],
    dispatched: ['dispatch', { carrier: 'Sequel Logistics' }],
    completed: ['complete', {}],
  };
  for (const status of ORDER_PATH.slice(1, ORDER_PATH.indexOf(stage) + 1)) {
    order = await actOn(company.admin, order, ...(actions[status] ?? ['advance', { status }]));
  }
  return order;
}

export async function expectStage(page: Page, stage: OrderStage): Promise<void> {
  await expect(
    page.getByTestId('order-overview').getByText(ORDER_STAGE_LABELS[stage], { exact: true }),
  ).toBeVisible();
}
