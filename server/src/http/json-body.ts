import { LIMITS } from '@rqa/domain/limits';
import type { FastifyInstance } from 'fastify';
import { invalidFields } from '../core/errors.ts';

/** Counts the commas and opening brackets outside strings, each of which begins a value. */
function hasTooManyValues(json: string): boolean {
  if (json.length <= LIMITS.jsonValues) return false;
  let values = 0;
  let inString = false;
  for (let index = 0; index < json.length && values <= LIMITS.jsonValues; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') inString = !inString;
    else if (!inString && (character === ',' || character === '[' || character === '{')) values++;
  }
  return values > LIMITS.jsonValues;
}

/** Once parsed, a megabyte of tiny values takes some 25 MB, so such a body is refused unparsed. */
export function readJsonBodies(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (!hasTooManyValues(json)) return parse(request, json, done);
    done(
      invalidFields({
        body: `A JSON body holds at most ${LIMITS.jsonValues.toLocaleString('en-US')} values`,
      }),
    );
  });
}
