import { createMedicationData, createRecord } from '@/testing/factories';
import {
  applyDoseChange,
  createDoseChangeSchema,
  getMedicationFormDefaults,
  medicationFormSchema,
} from './medicationForm';

const medication = createRecord(
  createMedicationData({ startDate: '2026-06-01', endDate: '2027-06-01' }),
);
const change = { dose: '200 mg', startDate: '2027-01-01', note: '' };

test('a dose change ends the old period the day before the new one starts', () => {
  expect(applyDoseChange(medication, change, 'next-id')).toMatchObject([
    { id: medication.id, data: { dose: '100 mg', startDate: '2026-06-01', endDate: '2026-12-31' } },
    { id: 'next-id', data: { dose: '200 mg', startDate: '2027-01-01', endDate: '2027-06-01' } },
  ]);
});

test('a dose change on the first day of a period corrects that period', () => {
  expect(
    applyDoseChange(medication, { ...change, startDate: '2026-06-01' }, 'next-id'),
  ).toMatchObject([{ id: medication.id, data: { dose: '200 mg' } }]);
});

test.each([
  [{ dose: '  ' }, 'Enter the new dose.'],
  [{ dose: ' 100 mg ' }, 'the same as the dose you already have'],
  [{ startDate: '2026-05-31' }, 'Choose 1 Jun 2026 or later'],
  [{ startDate: '2027-06-02' }, 'after this medicine’s end date'],
])('a dose change with %j is refused with the cause', (overrides, expected) => {
  const { error } = createDoseChangeSchema(medication).safeParse({ ...change, ...overrides });

  expect(error?.issues[0]?.message).toContain(expected);
});

test.each([
  [{ drug: { name: '', rxcui: null } }, 'Choose a medicine.'],
  [{ endDate: '2026-05-31' }, 'The end date can’t be before the start date.'],
  [{ startDate: '0202-06-01' }, 'Choose a date between 1900 and 2100.'],
])('a medicine with %j is refused with the cause', (overrides, expected) => {
  const values = { ...getMedicationFormDefaults(medication, '2027-01-15'), ...overrides };

  expect(medicationFormSchema.safeParse(values).error?.issues[0]?.message).toBe(expected);
});
