import fc from 'fast-check';
import type { Json } from './client.ts';

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud83d',
    '\udc8d\ud83d',
    '\u200b',
    '\ufeff',
    '\u202egnp.exe',
    'a\r\nBcc: b@example.com',
  ],
  ...['İıßﬃ', 'ﷺ', '\u0301', '१२३', '𝟏𝟐𝟑', '\uffff', '\u{10ffff}', '💍'.repeat(500), 'x'.repeat(10_001)],
  ...["'", '"', '"a" OR *', '%', '_', '\\', '$1', '$&', '../..', '__proto__', 'constructor', 'null', 'true'],
  ...['0', '-1', '1.5', '1e309', 'NaN', '0x10', '9007199254740993', '9999999999999.9999', '1,2,3', ','],
  ...['0000-00-00', '2027-02-29', '1900-01-01', '2999-12-31', '9999-12-31', '2027-03-31T00:00:00Z'],
];
const ODD_NUMBERS = [0, -1, 0.5, 101, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e21, 1e308, -1e308];

const oddText = fc.oneof(
  fc.constantFrom(...ODD_TEXT),
  fc.constantFrom(...ODD_TEXT),
  fc.string({ unit: 'binary' }),
);

/** Mostly of the right shape, so that it gets past the first check. */
const brokenCursor = fc
  .tuple(
    fc.constantFrom(
      'createdAt',
      'serial',
      'seq',
      'queuePosition',
      'requestedDate',
      'promisedDate',
      'totalHundredths',
    ),
    fc.constantFrom('desc', 'desc', 'asc'),
    fc.array(fc.oneof(fc.constantFrom('1', '9'.repeat(16), '2027-02-30'), oddText), {
      minLength: 1,
      maxLength: 2,
    }),
  )
  .map(([column, direction, values]) =>
    Buffer.from([`${column} ${direction}`, ...values].join('|')).toString('base64url'),
  );

export const anyValue = fc.oneof(
  oddText,
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { toString: null }, ...ODD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values of the type that a JSON schema names, which reach further into the server than others. */
function ofType(schema: Json, field: string): fc.Arbitrary<unknown> {
  if (field === 'cursor') return brokenCursor;
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option: Json) => ofType(option, field)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'date')
    return fc.constantFrom('1900-01-01', '1941-10-01', '2028-02-29', '2999-12-31');
  if (schema.type === 'string') return oddText;
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer' || schema.type === 'number') return fc.constantFrom(...ODD_NUMBERS);
  if (schema.type === 'array') return fc.array(ofType(schema.items, field), { maxLength: 3 });
  const properties = Object.entries(schema.properties ?? {}).map(([name, inner]) => [
    name,
    ofType(inner, name),
  ]);
  return fc.record(Object.fromEntries(properties));
}

export type Edit = [path: string[], value: unknown];

/** One generator of edits for the whole and for each field within, at any depth. */
export function editsOf(schema: Json, path: string[]): fc.Arbitrary<Edit>[] {
  const inner = Object.entries(schema.items ? { 0: schema.items } : (schema.properties ?? {}));
  const typed = ofType(schema, path.at(-1)!);
  return [
    fc.tuple(fc.constant(path), fc.oneof(typed, typed, anyValue)),
    ...inner.flatMap(([name, field]) => editsOf(field, [...path, name])),
  ];
}

export function withEdit(whole: Json, [[name, ...deeper], value]: Edit): Json {
  if (name === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : name === '0' ? [] : { ...whole };
  return Object.assign(copy, { [name]: withEdit(whole?.[name], [deeper, value]) });
}
