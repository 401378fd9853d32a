import { randomUUID } from 'node:crypto';
import type { RecordData, RecordType, SyncChange } from '@/domain/records';

const CREATED_AT = '2026-01-01T10:00:00.000Z';

/** Adds the fields that turn record data into a stored record. */
export function createRecord<Data>(data: Data) {
  return { ...data, id: randomUUID() as string, updatedAt: CREATED_AT };
}

export function createProfileData(overrides: Partial<RecordData<'user'>> = {}): RecordData<'user'> {
  return {
    displayName: null,
    uricUnit: 'mgdl',
    weightUnit: 'kg',
    uricGoal: null,
    messageTime: '09:00',
    messageEnabled: true,
    disclaimerAcceptedAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createFlareData(overrides: Partial<RecordData<'flare'>> = {}): RecordData<'flare'> {
  return {
    startDate: '2026-03-01',
    endDate: '2026-03-04',
    joints: ['right_knee'],
    severity: 5,
    triggers: [],
    notes: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createReadingData(
  overrides: Partial<RecordData<'reading'>> = {},
): RecordData<'reading'> {
  return { type: 'uric', value: 6, measuredAt: CREATED_AT, note: null, ...overrides };
}

export function createMedicationData(
  overrides: Partial<RecordData<'medication'>> = {},
): RecordData<'medication'> {
  return {
    name: 'allopurinol',
    rxcui: '519',
    dose: '100 mg',
    startDate: '2026-06-01',
    endDate: null,
    note: null,
    ...overrides,
  };
}

export function createAppointmentData(
  overrides: Partial<RecordData<'appointment'>> = {},
): RecordData<'appointment'> {
  return {
    date: '2027-01-20T10:00:00.000Z',
    doctorLabel: 'Dr. Patel',
    questions: [],
    medications: [],
    notes: null,
    ...overrides,
  };
}

/** Returns a change as the server sends it. Null `data` makes a deletion. */
export function createChange(
  recordType: RecordType,
  id: string,
  data: object | null,
  updatedAt = CREATED_AT,
) {
  return { recordType, id, updatedAt, deleted: data === null, data } as SyncChange;
}
