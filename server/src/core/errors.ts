import { WORDING } from '@rqa/domain/wording';

/** A request that the server understood and turned down. Anything else thrown is a fault. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const signInRequired = (): Refusal => new Refusal(401, 'unauthenticated', 'Sign in again');

export const accessDisabled = (): Refusal => new Refusal(403, 'disabled', WORDING.accessDisabled);

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

/** Also the answer for a record that exists but is someone else's. */
export const notFound = (what: string): Refusal => new Refusal(404, 'not_found', `No such ${what}`);

export const staleWrite = (): Refusal => new Refusal(409, 'conflict', WORDING.conflict);

/** `fields` maps a dotted path to its message. The first is the message of the whole. */
export const invalidFields = (fields: Record<string, string>): Refusal =>
  new Refusal(422, 'invalid', Object.values(fields)[0] ?? 'Not valid', fields);

export const tooFast = (message: string): Refusal => new Refusal(429, 'rate_limited', message);

/** Takes the result of one of the domain's `…Problem` functions. */
export function refuseIf(problem: string | null): void {
  if (problem !== null) throw new Refusal(422, 'rule', problem);
}
