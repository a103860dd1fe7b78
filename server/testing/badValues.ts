import type { Json } from './apiClient';

/** What forms, scripts and spreadsheets send by mistake. */
const AWKWARD: unknown[] = [
  ...[undefined, null, true, -1, 0, 1.5, 2 ** 31, 2 ** 53, 1e308, [], [null], [[]], {}, { id: {} }],
  ...[
    '',
    ' ',
    '\0',
    'a\uD800',
    'x'.repeat(5000),
    'line\r\nbreak',
    "O'Neil; --",
    '%_\\',
    '../..',
    '<b>&',
    '=1+1',
  ],
  ...[
    '__proto__',
    'constructor',
    '-1',
    '1e999',
    '99999999999999999999',
    'NaN',
    '🏁'.repeat(60),
    'Mars/Olympus',
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '9999-12-31',
    '2027-07-02T25:61',
    '9999-12-31T23:59:59Z',
    '2027-07-02T06:20+99:99',
  ],
];

/** Values on and just past the edges that a JSON schema states. */
function edgesOf(schema: Json): unknown[] {
  const { maxLength, minimum, maximum, maxItems, enum: choices = [], anyOf = [] } = schema;
  return [
    ...(maxLength ? ['x'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : []),
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxItems ? [Array(maxItems + 1).fill('x')] : []),
    ...choices,
    ...anyOf.flatMap(edgesOf),
  ];
}

export function badValuesFor(schema: Json, strangersIds: string[]): unknown[] {
  const inLists = schema.type === 'array' ? [...strangersIds, '\0', 'unknown'].map((id) => [id, id]) : [];
  return [...AWKWARD, ...edgesOf(schema), ...strangersIds, ...inLists];
}

/** Copies of `value`, each with one part spoiled. Fields that the schema allows and `value` lacks count too. */
export function spoiledCopies(value: Json, schema: Json = {}, strangersIds: string[] = []): unknown[] {
  const whole = badValuesFor(schema, strangersIds);
  if (Array.isArray(value)) {
    return [
      ...whole,
      ...spoiledCopies(value[0], schema.items, strangersIds).map((first) => [first, ...value.slice(1)]),
    ];
  }
  if (!schema.properties && (typeof value !== 'object' || value === null)) return whole;
  const fields = new Set([...Object.keys(schema.properties ?? {}), ...Object.keys(value ?? {})]);
  const parts = [...fields].flatMap((field) =>
    spoiledCopies(value?.[field], schema.properties?.[field], strangersIds).map((part) => ({
      ...value,
      [field]: part,
    })),
  );
  return [null, [], 'text', ...parts];
}
