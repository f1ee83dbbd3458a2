import type { QuoteRevision } from '@rqa/domain/schemas/quotations';
import type { Context } from '../core/context.ts';
import { notFound } from '../core/errors.ts';
import { findRevision, toRevisions } from './revisions.ts';

export async function readRevision({ db }: Context, id: string, number: number): Promise<QuoteRevision> {
  const [revision] = toRevisions(await findRevision(db, { id, number }));
  if (!revision) throw notFound('revision');
  return revision;
}
