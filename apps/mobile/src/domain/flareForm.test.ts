import { createFlareFormSchema, getFlareFormDefaults } from './flareForm';

const today = '2027-01-09';

function listErrorMessages(values: object) {
  const result = createFlareFormSchema(today).safeParse({
    ...getFlareFormDefaults(undefined, today),
    joints: ['left_knee'],
    ...values,
  });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

test('a flare may start and end today', () => {
  expect(listErrorMessages({ endDate: today })).toEqual([]);
});

test('a start date in the future is refused', () => {
  expect(listErrorMessages({ startDate: '2027-01-10' })).toEqual([
    'The start date can’t be in the future.',
  ]);
});

test('an end date before the start date is refused', () => {
  expect(listErrorMessages({ endDate: '2027-01-08' })).toEqual([
    'The end date can’t be before the start date.',
  ]);
});

test('notes over the limit are refused with the limit and their length', () => {
  expect(listErrorMessages({ notes: 'x'.repeat(2001) })).toEqual([
    'Use at most 2000 characters. This has 2001.',
  ]);
});

test('a typed trigger counts toward the limit of triggers', () => {
  const triggers = Array.from({ length: 50 }, (_, index) => `trigger ${index}`);

  expect(listErrorMessages({ triggers, typedTrigger: 'another' })).toEqual([
    'Choose at most 50 triggers.',
  ]);
});
