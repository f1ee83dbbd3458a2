import type { QuotationDetail } from '@rqa/domain/schemas/quotations';
import { timelineOf } from '../audit/audit-log.ts';
import type { Caller } from '../core/caller.ts';
import type { Call } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { documentsOf } from '../documents/read.ts';
import { requiredDocumentsOf } from '../stores/stores.ts';
import { latestOf, revisionsOf } from './revisions.ts';
import { loadSummaries, type LoadedSummary } from './summaries.ts';

export function maySeeQuotation(caller: Caller, quotation: { storeId: string }): boolean {
  return caller.kind === 'admin' || caller.partyId === quotation.storeId;
}

/** Answers 404 for another store's quotation. */
export async function readSummary(call: Call, id: string): Promise<LoadedSummary> {
  const [summary] = await loadSummaries(call, { id });
  if (!summary || !maySeeQuotation(call.caller, summary)) throw notFound('quotation');
  return summary;
}

export async function detailOf(call: Call, summary: LoadedSummary): Promise<QuotationDetail> {
  // Revisions never change, so reading up to the summary's own gives the lines that its total is the sum of.
  const revisions = await revisionsOf(call, summary.id, { from: 1, to: summary.currentRevision });
  const { lines, requirements } = latestOf(revisions);
  return {
    ...summary,
    requirements,
    lines,
    revisions,
    documents: await documentsOf(call, summary.id),
    requiredKinds: requiredDocumentsOf(summary)[summary.type],
    timeline: await timelineOf(call, summary.id),
  };
}

export async function readQuotation(call: Call, id: string): Promise<QuotationDetail> {
  return detailOf(call, await readSummary(call, id));
}
