import { describe, expect, test } from 'vitest';

import { createFindFormSchema, EMPTY_FIND_FIELDS, formatFindFields } from '../findFields';

const SCHEMAS = {
  metric: createFindFormSchema('metric'),
  imperial: createFindFormSchema('imperial'),
};

function parseFields(fields, unitSystem = 'metric') {
  return SCHEMAS[unitSystem].safeParse({
    ...EMPTY_FIND_FIELDS,
    category: 'coin',
    ...fields,
  });
}

function getMessages(fields, unitSystem) {
  return parseFields(fields, unitSystem).error.issues.map(({ message }) => message);
}

test('requires a category', () => {
  expect(getMessages({ category: null })).toEqual(['Choose a category.']);
});

test('treats blank fields as absent', () => {
  expect(parseFields({ title: ' ', estAge: ' ', depth: ' ', weight: ' ' }).data).toEqual({
    category: 'coin',
    title: '',
    material: null,
    quantity: 1,
    detectorReading: null,
    estAge: null,
    depthCm: null,
    weightKg: null,
    notes: '',
  });
});

test.each([
  ['title', 121, 'Use 120 characters or fewer.'],
  ['estAge', 121, 'Use 120 characters or fewer.'],
  ['notes', 5001, 'Use 5,000 characters or fewer.'],
])('refuses a %s of %i characters', (name, length, expectedMessage) => {
  expect(getMessages({ [name]: 'x'.repeat(length) })).toEqual([expectedMessage]);
});

test.each([
  [' 6 ', 6],
  ['1,200', 1200],
])('reads the quantity "%s" as %i', (quantity, expectedQuantity) => {
  expect(parseFields({ quantity }).data.quantity).toBe(expectedQuantity);
});

test.each(['0', '1.5', 'few', '100001'])('refuses the quantity "%s"', (quantity) => {
  expect(getMessages({ quantity })).toEqual(['Enter a whole number from 1 to 100,000.']);
});

describe('depth', () => {
  test.each([
    ['18', 'metric', 18],
    ['0', 'metric', 0],
    ['17,6', 'metric', 17.6],
    [' 18 CM ', 'imperial', 18],
    ['120mm', 'metric', 12],
    ['0,3 m', 'metric', 30],
    ['7', 'imperial', 17.78],
    ['7½ in', 'metric', 19.05],
    ['7 in.', 'metric', 17.78],
    ['7”', 'metric', 17.78],
    ['1 ft', 'imperial', 30.48],
    ['500', 'metric', 500],
  ])('reads "%s" in %s units as %d cm', (depth, unitSystem, expectedCm) => {
    expect(parseFields({ depth }, unitSystem).data.depthCm).toBe(expectedCm);
  });

  test.each([
    ['deep', 'metric', 'Enter a number, like 12 or 7.5.'],
    ['-3', 'metric', 'Enter a number, like 12 or 7.5.'],
    ['1 ft 3 in', 'imperial', 'Enter a number, like 12 or 7.5.'],
    ['18 kg', 'metric', 'Use mm, cm, m, in or ft.'],
    ['501', 'metric', 'Enter 500 cm or less.'],
    ['198', 'imperial', 'Enter 197 in or less.'],
  ])('refuses "%s" in %s units', (depth, unitSystem, expectedMessage) => {
    expect(getMessages({ depth }, unitSystem)).toEqual([expectedMessage]);
  });

  test.each([
    ['7.5', 'imperial', '7.5'],
    ['6.5', 'imperial', '6.5'],
    ['8.5', 'imperial', '8.5'],
    ['0.5', 'imperial', '0.5'],
    ['12,5', 'metric', '12.5'],
  ])('reads "%s" in %s units back as %s', (depth, unitSystem, expectedText) => {
    const { data } = parseFields({ depth }, unitSystem);

    expect(formatFindFields(data, unitSystem).depth).toBe(expectedText);
  });

  test('reads every whole inch back as typed', () => {
    const typedDepths = Array.from({ length: 198 }, (_, inches) => String(inches));

    const displayedDepths = typedDepths.map(
      (depth) => formatFindFields(parseFields({ depth }, 'imperial').data, 'imperial').depth,
    );

    expect(displayedDepths).toEqual(typedDepths);
  });
});

describe('weight', () => {
  test.each([
    ['1,35', 'metric', 0.00135],
    ['2.5 Kg', 'metric', 2.5],
    ['16', 'imperial', 0.45359237],
    ['2 lbs', 'imperial', 0.90718474],
    ['3g', 'imperial', 0.003],
  ])('reads "%s" in %s units as %f kg', (weight, unitSystem, expectedKg) => {
    expect(parseFields({ weight }, unitSystem).data.weightKg).toBe(expectedKg);
  });

  test.each([
    ['1,250', 'Is that 1250 or about 1,25? Type one of those.'],
    ['0', 'Enter a weight above 0, or leave it empty.'],
    ['22 gr', 'Use g, kg, oz or lb.'],
    ['1001 kg', 'Enter 1,000 kg or less.'],
  ])('refuses "%s"', (weight, expectedMessage) => {
    expect(getMessages({ weight })).toEqual([expectedMessage]);
  });

  test.each([
    ['1.35', 'metric'],
    ['1250', 'metric'],
    ['0.004', 'imperial'],
    ['2.25', 'imperial'],
  ])('reads "%s" in %s units back as typed', (weight, unitSystem) => {
    const { data } = parseFields({ weight }, unitSystem);

    expect(formatFindFields(data, unitSystem).weight).toBe(weight);
  });
});
