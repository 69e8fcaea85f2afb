import { readFileSync } from 'node:fs';
import fc from 'fast-check';

const SEED = 20270109;
const RANDOM_RUN_COUNT = 6;

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  anyOf?: JsonSchema[];
  enum?: unknown[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  format?: string;
  pattern?: string;
  minimum?: number;
  maximum?: number;
}

interface Operation {
  operationId: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Partial<Record<string, { schema: JsonSchema }>> };
}

export const openApiDocument: {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'));

/** Values of fields that a schema alone cannot supply, such as the id of an existing post, by field name. */
export type KnownValues = Partial<Record<string, unknown>>;

/** Every field gets each of these, and random values as well. */
const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1.5,
  2 ** 31,
  1e308,
  '',
  'a\0b',
  'a\ud800b',
  `'"\\%_$1;--`,
  '語'.repeat(1000),
  'a'.repeat(40_000),
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999-23:59',
  ['a'],
  JSON.parse('{"__proto__": {"role": "admin"}, "length": 1}'),
  JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
];

function resolveSchema(schema: JsonSchema): JsonSchema {
  const name = schema.$ref?.split('/').at(-1);
  return (name && openApiDocument.components.schemas[name]) || schema;
}

function generateString({ format, pattern }: JsonSchema) {
  if (format === 'uuid') return fc.uuid({ version: 4 });
  if (format === 'date-time') return fc.date({ noInvalidDate: true, min: new Date(0), max: new Date(2e12) });
  return pattern ? fc.stringMatching(new RegExp(pattern)) : fc.string({ unit: 'grapheme', minLength: 2 });
}

function generateValue(reference: JsonSchema): fc.Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const { anyOf, type, minimum = -100, maximum = 100 } = schema;
  if (anyOf) return fc.oneof(...anyOf.map(generateValue));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (Array.isArray(type) ? type[0] : type) {
    case 'string':
      return generateString(schema).map((value) => (value instanceof Date ? value.toISOString() : value));
    case 'integer':
      return fc.integer({ min: minimum, max: maximum });
    case 'number':
      return fc.double({ min: minimum, max: maximum, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`no generator for the schema ${JSON.stringify(schema)}`);
  }
}

/** Generates objects that conform to `schema`, so that a malformed field is the only reason for a refusal. */
export function generateObject(schema: JsonSchema, knownValues: KnownValues) {
  const { properties = {}, required = [] } = resolveSchema(schema);
  const fields = Object.entries(properties).map(([name, property]) => [
    name,
    name in knownValues ? fc.constant(knownValues[name]) : generateValue(property),
  ]);
  return fc.record<Record<string, unknown>>(Object.fromEntries(fields), {
    requiredKeys: required,
    noNullPrototype: true,
  });
}

export function listFieldNames(schema: JsonSchema) {
  return Object.keys(resolveSchema(schema).properties ?? {});
}

/** Runs `check` with valid inputs, each paired with a malformed value to put into it. */
export function assertForMalformedValues<Input>(
  inputs: fc.Arbitrary<Input>,
  check: (input: Input, value: unknown) => Promise<void>,
) {
  const examples = fc
    .sample(inputs, { seed: SEED, numRuns: MALFORMED_VALUES.length })
    .map((input, index): [Input, unknown] => [input, MALFORMED_VALUES[index]]);
  const randomValues = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.string({ unit: 'binary' }));
  return fc.assert(fc.asyncProperty(inputs, randomValues, check), {
    seed: SEED,
    examples,
    numRuns: examples.length + RANDOM_RUN_COUNT,
    // Shrinking would repeat requests that change the server's state.
    endOnFailure: true,
  });
}
