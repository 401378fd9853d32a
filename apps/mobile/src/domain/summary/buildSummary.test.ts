import { createSummaryInput } from '@/testing/createSummaryInput';
import {
  createAppointmentData,
  createFlareData,
  createMedicationData,
  createReadingData,
  createRecord,
} from '@/testing/factories';
import { buildSummary } from './buildSummary';
import type { SummaryInput } from './types';

const buildTestSummary = (overrides: Partial<SummaryInput>) =>
  buildSummary(createSummaryInput(overrides));

function createReading(localTime: string, value = 6, note: string | null = null) {
  return createRecord(
    createReadingData({ value, note, measuredAt: new Date(localTime).toISOString() }),
  );
}

const recordsWithNotes = {
  flares: [createRecord(createFlareData({ endDate: null, notes: 'PRIVATE' }))],
  uricReadings: [createReading('2027-01-02T08:00', 6, 'PRIVATE')],
  weightReadings: [createReading('2027-01-02T08:00', 80, 'PRIVATE')],
  medications: [createRecord(createMedicationData({ note: 'PRIVATE' }))],
  tophiStatuses: [
    createRecord({ status: 'present' as const, recordedAt: '2027-01-02', note: 'PRIVATE' }),
  ],
  appointment: createRecord(createAppointmentData({ notes: 'PRIVATE' })),
};

test('no personal note is included by default', () => {
  expect(JSON.stringify(buildTestSummary(recordsWithNotes))).not.toContain('PRIVATE');
});

test('the notes of all six record kinds are included when chosen', () => {
  const summary = buildTestSummary({ ...recordsWithNotes, includesNotes: true });

  expect(JSON.stringify(summary).match(/PRIVATE/g)).toHaveLength(6);
});

test('the period holds readings from its first local minute up to this morning', () => {
  const uricReadings = [
    createReading('2027-01-15T07:30', 5.4),
    createReading('2026-10-16T00:00', 7),
    createReading('2026-10-15T23:59', 9),
  ];

  expect(buildTestSummary({ uricReadings }).tables[0]?.rows.map(({ cells }) => cells)).toEqual([
    ['15 Jan 2027', '7:30 AM', '5.4 mg/dL', 'At goal'],
    ['16 Oct 2026', '12:00 AM', '7.0 mg/dL', 'Above goal'],
  ]);
});

test('the latest uric acid is shown with its date even when it precedes the period', () => {
  const { highlights } = buildTestSummary({
    uricReadings: [createReading('2026-02-01T08:00', 8.2)],
  });

  expect(highlights[0]).toMatchObject({ value: '8.2 mg/dL', detail: 'Above goal · 1 Feb 2026' });
});

describe('a flare that crosses the start of the period', () => {
  const flares = [
    createRecord(createFlareData({ startDate: '2026-10-12', endDate: '2026-10-17' })),
  ];

  test('adds only its days within the period to the total', () => {
    expect(buildTestSummary({ flares }).highlights[2]?.value).toBe('1 flare · 2 days');
  });

  test('is listed with its full length', () => {
    expect(buildTestSummary({ flares }).tables[0]?.rows[0]?.cells).toContain(
      '6 days (2 in period)',
    );
  });
});

test('the remission measures do not depend on the period', () => {
  const { remission } = buildTestSummary({
    flares: [createRecord(createFlareData({ endDate: '2026-10-07' }))],
    uricReadings: [5.5, 6, 7.2].map((value) => createReading('2026-05-01T08:00', value)),
    tophiStatuses: [
      createRecord({ status: 'reducing' as const, recordedAt: '2026-05-01', note: null }),
    ],
  });

  expect(remission.map(({ value }) => value)).toEqual(['100 days', '2 of 3 (67%)', 'Reducing']);
});

test('an appointment’s medicines add to the current ones without repeating them', () => {
  const medications = ['Allopurinol', 'losartan'].map((name) => ({ name, rxcui: null }));

  const { medicines } = buildTestSummary({
    medications: [createRecord(createMedicationData())],
    appointment: createRecord(createAppointmentData({ medications })),
  });

  expect(medicines).toEqual([
    { text: 'Allopurinol, 100 mg', detail: 'Since 1 Jun 2026' },
    { text: 'Losartan', detail: 'Listed for this appointment' },
  ]);
});

test('a medicine that was stopped after the appointment was saved is not current', () => {
  const { medicines } = buildTestSummary({
    medications: [createRecord(createMedicationData({ endDate: '2027-01-10' }))],
    appointment: createRecord(
      createAppointmentData({ medications: [{ name: 'allopurinol', rxcui: '519' }] }),
    ),
  });

  expect(medicines).toMatchObject([{ text: 'Allopurinol (stopped 10 Jan 2027)' }]);
});

test('the medicine table leaves out periods outside the summary’s', () => {
  const medications = [{ startDate: '2027-02-01' }, { endDate: '2026-10-15' }].map((dates) =>
    createRecord(createMedicationData(dates)),
  );

  expect(buildTestSummary({ medications }).tables).toEqual([]);
});
