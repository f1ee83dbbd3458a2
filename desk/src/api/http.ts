import type { ErrorAnswer } from '@rqa/domain/schemas/common';

import { currentKey } from './key.ts';

/** The server's own "no". Any other error means that no answer came, and a write may or may not have been saved. */
export class Refused extends Error {
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    { message, fields }: ErrorAnswer,
  ) {
    super(message);
    this.fields = fields ?? {};
  }
}

export function problemText(error: Error): string {
  return error instanceof Refused ? error.message : 'The server cannot be reached. Check your connection.';
}

export const ANSWER_TIMEOUT_MS = 20_000;

async function request(path: string, { headers, ...init }: RequestInit): Promise<Response> {
  const response = await fetch(path, {
    ...init,
    headers: { ...headers, authorization: `Bearer ${currentKey()}` },
  });
  if (response.ok) return response;
  // A gateway's error says nothing of what the server behind it did.
  if (response.status >= 500) throw new Error(`Status ${response.status}`);
  throw new Refused(response.status, (await response.json()) as ErrorAnswer);
}

export async function getJson<Answer>(path: string, query: Record<string, string> = {}): Promise<Answer> {
  const signal = AbortSignal.timeout(ANSWER_TIMEOUT_MS);
  return (await request(`${path}?${new URLSearchParams(query)}`, { signal })).json();
}

export async function postJson<Answer>(
  path: string,
  body: unknown,
  idempotencyKey?: string,
): Promise<Answer> {
  const response = await request(path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idempotencyKey && { 'idempotency-key': idempotencyKey }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(ANSWER_TIMEOUT_MS),
  });
  return response.json();
}

export async function getBlob(path: string, signal: AbortSignal): Promise<Blob> {
  return (await request(path, { signal })).blob();
}

export async function postForm<Answer>(path: string, body: FormData): Promise<Answer> {
  return (await request(path, { method: 'POST', body })).json();
}
