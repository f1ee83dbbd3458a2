import { WORDING } from '@rqa/domain/wording';
import { isAxiosError } from 'axios';

/** `offline`: no answer came. `conflict`: a stale `updatedAt`. `refused`: any other 4xx. `fault`: not the caller's doing. */
export type FailureKind = 'offline' | 'conflict' | 'refused' | 'fault';

interface FailureFacts {
  kind: FailureKind;
  status: number | null;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** What every call rejects with. Its `message` is fit to show. */
export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly status: number | null;
  readonly code: string;
  /** A dotted path, such as `lines.0.quantity`, to its message. */
  readonly fields: Record<string, string>;

  constructor({ kind, status, code, message, fields = {} }: FailureFacts) {
    super(message);
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

const GATEWAY_STATUSES = [502, 503, 504, 511];

export function offlineFailure(): ApiFailure {
  const message = 'The server cannot be reached. Check your connection and try again.';
  return new ApiFailure({ kind: 'offline', status: null, code: 'offline', message });
}

export function toFailure(error: unknown): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if (!isAxiosError<Partial<FailureFacts> | null>(error)) {
    const message = error instanceof Error ? error.message : String(error);
    return new ApiFailure({ kind: 'fault', status: null, code: 'app', message });
  }
  if (!error.response) return offlineFailure();

  const { status, data } = error.response;
  if (typeof data?.code !== 'string' || typeof data.message !== 'string') {
    // Not our server's error shape, so a proxy or another site answered in its place.
    if (GATEWAY_STATUSES.includes(status)) return offlineFailure();
    const message = `The server gave an unexpected answer (HTTP ${status}).`;
    return new ApiFailure({ kind: 'fault', status, code: 'unexpected', message });
  }
  if (status === 409) {
    return new ApiFailure({ kind: 'conflict', status, code: data.code, message: WORDING.conflict });
  }
  const kind = status >= 500 ? 'fault' : 'refused';
  return new ApiFailure({ kind, status, code: data.code, message: data.message, fields: data.fields });
}
