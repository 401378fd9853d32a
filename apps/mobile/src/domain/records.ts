import type { components } from '@/api/schema.generated';

export type Schemas = components['schemas'];

/** A record as it travels to and from the server. */
export type SyncChange = Schemas['SyncChange'];

export type RecordType = SyncChange['recordType'];

export type RecordData<Type extends RecordType> = NonNullable<
  Extract<SyncChange, { recordType: Type }>['data']
>;

/** A record as the store and the screens hold it. */
export type StoredRecord<Type extends RecordType> = RecordData<Type> & {
  id: string;
  updatedAt: string;
};

export interface RecordReference {
  recordType: RecordType;
  id: string;
}

export type Appointment = StoredRecord<'appointment'>;
export type Attachment = StoredRecord<'attachment'>;
export type Flare = StoredRecord<'flare'>;
export type Medication = StoredRecord<'medication'>;
export type Profile = StoredRecord<'user'>;
export type Reading = StoredRecord<'reading'>;
export type TophiStatus = StoredRecord<'tophiStatus'>;

export function getRecordKey({ recordType, id }: RecordReference): string {
  return `${recordType}/${id}`;
}

export function getRecordData<Stored extends StoredRecord<RecordType>>({
  id: _id,
  updatedAt: _updatedAt,
  ...data
}: Stored): Omit<Stored, 'id' | 'updatedAt'> {
  return data;
}

/** Returns a timestamp after `previousUpdatedAt`, so that a slow clock cannot lose an edit. */
export function getNextUpdatedAt(previousUpdatedAt: string | undefined, nowMs: number): string {
  const minimumMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}
