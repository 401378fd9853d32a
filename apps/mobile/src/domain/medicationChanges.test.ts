import { createMedicationData } from '@/testing/factories';
import { listMedicationChanges } from './medicationChanges';

const firstPeriod = createMedicationData({ startDate: '2026-06-01', endDate: '2026-06-30' });

function listChangesAfterStart(secondPeriod: Parameters<typeof createMedicationData>[0]) {
  return listMedicationChanges([createMedicationData(secondPeriod), firstPeriod]).slice(1);
}

test('a finished period is a start and a stop', () => {
  expect(listMedicationChanges([firstPeriod])).toEqual([
    { date: '2026-06-01', description: 'Allopurinol, 100 mg: started' },
    { date: '2026-06-30', description: 'Allopurinol, 100 mg: stopped' },
  ]);
});

test.each(['2026-06-30', '2026-07-01'])('a new dose from %s is one change', (startDate) => {
  expect(listChangesAfterStart({ dose: '200 mg', startDate })).toEqual([
    { date: startDate, description: 'Allopurinol: 100 mg → 200 mg' },
  ]);
});

test('the same dose continued under a name in another case is no change', () => {
  expect(listChangesAfterStart({ name: 'ALLOPURINOL', startDate: '2026-07-01' })).toEqual([]);
});

test('a gap between periods is a stop and a start', () => {
  expect(listChangesAfterStart({ startDate: '2026-07-02' })).toMatchObject([
    { description: 'Allopurinol, 100 mg: stopped' },
    { description: 'Allopurinol, 100 mg: started' },
  ]);
});

test('a switch to another medicine is a stop and a start', () => {
  expect(
    listChangesAfterStart({ name: 'febuxostat', dose: null, startDate: '2026-07-01' }),
  ).toMatchObject([
    { description: 'Allopurinol, 100 mg: stopped' },
    { description: 'Febuxostat: started' },
  ]);
});
