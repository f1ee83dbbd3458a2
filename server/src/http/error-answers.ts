import { LIMITS } from '@rqa/domain/limits';
import type { ErrorAnswer } from '@rqa/domain/schemas/common';
import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { invalidFields, notFound, Refusal } from '../core/errors.ts';
import { isDiskFull, isUnavailable } from '../db/faults.ts';

const MAX_FIELDS = 1000;

/** Keeps the first problem of each field. */
export function fieldsOfIssues(issues: { path: PropertyKey[]; message: string }[]): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_FIELDS)) fields[path.join('.') || 'body'] ??= message;
  return fields;
}

function refusalOfFastify(error: FastifyError): Refusal | null {
  const { validationContext, code, statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    if (validationContext === 'params') return notFound('record');
    const issues = error.validation.map((issue) => ({
      path: issue.instancePath.split('/').slice(1),
      message: issue.message ?? 'Not valid',
    }));
    return invalidFields(fieldsOfIssues(issues));
  }
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(413, 'too_large', `A JSON body is at most ${LIMITS.jsonBytes / 1_048_576} MB`);
  }
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') {
    return new Refusal(415, 'wrong_type', 'Send the body as application/json');
  }
  if (statusCode >= 500) return null;
  return new Refusal(statusCode === 400 ? 422 : statusCode, 'invalid', message);
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDiskFull(error))
    return new Refusal(507, 'disk_full', "The server's disk is full. Nothing was saved.");
  return (
    (error instanceof Error ? refusalOfFastify(error as FastifyError) : null) ??
    (isUnavailable(error)
      ? new Refusal(503, 'unavailable', 'The database is not answering. Try again in a moment.')
      : new Refusal(500, 'internal', 'The server failed. Try again; if it persists, its log has the cause.'))
  );
}

/** The one place where anything thrown becomes an answer, for HTTP and sockets alike. Faults are logged. */
export function answerFor(error: unknown, log: FastifyBaseLogger): { status: number; body: ErrorAnswer } {
  const { status, code, message, fields } = toRefusal(error);
  if (status >= 500) log.error({ err: error }, message);
  return { status, body: { code, message, ...(fields && { fields }) } };
}
