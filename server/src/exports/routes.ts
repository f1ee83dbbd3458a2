import { dateIn } from '@rqa/domain/calendar';
import { orderListQuery } from '@rqa/domain/schemas/orders';
import { quotationListQuery } from '@rqa/domain/schemas/quotations';
import { spreadsheetName, SPREADSHEET_TYPE } from '@rqa/domain/spreadsheet';
import type { FastifyReply } from 'fastify';
import type { Call } from '../core/context.ts';
import type { Router } from '../http/router.ts';
import { orderSheet, quotationSheet } from './list-sheets.ts';
import type { Sheet } from './sheet.ts';
import { writeWorkbook } from './workbook.ts';

const PAGING = { cursor: true, limit: true } as const;

async function sendSheet(call: Call, sheet: Sheet, reply: FastifyReply): Promise<FastifyReply> {
  const hungUp = new AbortController();
  reply.raw.once('close', () => hungUp.abort());
  try {
    const content = await writeWorkbook(sheet, call.timeZone, hungUp.signal);
    const name = spreadsheetName(sheet.name, dateIn(call.timeZone, call.now()));
    return reply
      .type(SPREADSHEET_TYPE)
      .header('content-disposition', `attachment; filename="${name}"`)
      .send(content);
  } catch (error) {
    if (hungUp.signal.aborted) return reply.hijack();
    throw error;
  }
}

export function exportRoutes(router: Router): void {
  router.get('/quotations/export', {
    summary: 'Export the quotation list, as filtered and sorted, to an .xlsx file',
    access: 'admin',
    query: quotationListQuery.omit(PAGING),
    handle: async (call, { query, reply }) => sendSheet(call, await quotationSheet(call, query), reply),
  });

  router.get('/orders/export', {
    summary: 'Export the order list, as filtered and sorted, to an .xlsx file',
    access: 'admin',
    query: orderListQuery.omit(PAGING),
    handle: async (call, { query, reply }) => sendSheet(call, await orderSheet(call, query), reply),
  });
}
