import { expect, test, vi } from 'vitest';
import { z } from 'zod';

import * as api from '..';
import { createBoundedArraySchema, syncRecordSchema } from '../../records';

const RESPONSE_SCHEMA_NAME = /Response|^(billingStatus|overlayList|portalSites)Schema$/;

const REQUEST_SCHEMAS = Object.entries({ ...api, syncRecordSchema }).filter(
  ([name, schema]) => schema instanceof z.ZodType && !RESPONSE_SCHEMA_NAME.test(name),
);

function isUnvalidated({ def }) {
  return def.type === 'any' || def.type === 'unknown';
}

function checksOnlyLength({ def }) {
  const hasMaxLength = def.checks?.some((check) => check._zod.def.check === 'max_length');
  return def.type === 'array' && isUnvalidated(def.element) && hasMaxLength;
}

function listChildSchemas({ def }) {
  return [...Object.values(def), ...Object.values(def.shape ?? {})]
    .flat()
    .filter((child) => child instanceof z.ZodType);
}

/** Counts the arrays and records that validate their elements without an earlier length check. */
function countUnboundedCollections(schema, isLengthChecked = false) {
  const { def } = schema;
  if (def.type === 'pipe') {
    const isOutputChecked = isLengthChecked || checksOnlyLength(def.in);
    return countUnboundedCollections(def.in) + countUnboundedCollections(def.out, isOutputChecked);
  }
  const element = def.element ?? def.valueType;
  const isUnbounded = element !== undefined && !isUnvalidated(element) && !isLengthChecked;
  return listChildSchemas(schema).reduce(
    (count, child) => count + countUnboundedCollections(child),
    Number(isUnbounded),
  );
}

test('the schema walk finds a nested array that has only max', () => {
  const schema = z.object({ rows: z.tuple([z.array(z.string()).max(3)]).nullable() });

  expect(countUnboundedCollections(schema)).toBe(1);
});

test.each(REQUEST_SCHEMAS)('%s bounds each array before its elements', (_name, schema) => {
  expect(countUnboundedCollections(schema)).toBe(0);
});

test.each([
  ['its length', 4, { code: 'too_big', path: [] }],
  ['its first invalid element', 3, { code: 'invalid_type', path: [0] }],
])('a bounded array reports only %s', (_name, length, expectedIssue) => {
  const schema = createBoundedArraySchema(z.string(), { maxLength: 3 });

  expect(schema.safeParse(Array(length).fill(0)).error.issues).toMatchObject([expectedIssue]);
});

test('a bounded array parses each element once', () => {
  const trimText = vi.fn((text) => text.trim());
  const schema = createBoundedArraySchema(z.string().overwrite(trimText), { maxLength: 3 });

  expect(schema.parse([' a', 'b '])).toEqual(['a', 'b']);
  expect(trimText).toHaveBeenCalledTimes(2);
});
