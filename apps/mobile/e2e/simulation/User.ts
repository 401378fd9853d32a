import type { RecordReference } from '@/domain/records';
import { deleteRecord, type RecordWrite, writeRecords } from '@/store/recordThunks';
import { createFlareData, createReadingData } from '@/testing/factories';
import type { Client } from './Client';
import type { Model, SimulatedRecord } from './Model';
import type { Random } from './Random';

const INVALID_DATA_PROBABILITY = 0.08;

/** The server rejects data built with `isValid` false. */
const dataBuilders: Record<string, (text: string, isValid: boolean) => SimulatedRecord['data']> = {
  flare: (notes, isValid) => createFlareData({ notes, severity: isValid ? 5 : 11 }),
  reading: (note, isValid) => createReadingData({ note, value: isValid ? 360 / 59.48 : 99 }),
};

/** Performs each action on a client, and reports it to the model once the app confirms it. */
export class User {
  private sequenceNumber = 0;

  constructor(
    private readonly model: Model,
    private readonly random: Random,
  ) {}

  async createRecord(client: Client) {
    const recordType = this.random.drawItem(Object.keys(dataBuilders))!;
    await this.saveNewRecord(client, recordType, this.generateData(recordType));
  }

  async attachPhoto(client: Client) {
    const flares = client.listRecords().filter(({ recordType }) => recordType === 'flare');
    const flare = this.random.drawItem(flares);
    if (!flare) return;
    await this.saveNewRecord(client, 'attachment', {
      flareId: flare.id,
      kind: 'photo',
      durationSec: null,
      takenAt: flare.data.createdAt,
      mediaId: null,
    });
  }

  async editRandomRecord(client: Client) {
    const records = client.listRecords().filter(({ recordType }) => recordType in dataBuilders);
    const record = this.random.drawItem(records);
    if (record) await this.saveEdit(client, record, this.generateData(record.recordType));
  }

  async deleteRandomRecord(client: Client) {
    const record = this.random.drawItem(client.listRecords());
    if (!record) return;
    await client.runConfirmedAction(deleteRecord(record as RecordReference));
    this.model.addDeletion(record.id);
  }

  async correctRejectedRecords(client: Client) {
    const rejectedEntries = client.listQueueEntries().filter((entry) => entry.isRejected);
    for (const { recordType, id } of rejectedEntries) {
      const record = client.listRecords().find((candidate) => candidate.id === id)!;
      await this.saveEdit(client, record, this.generateData(recordType, true));
    }
  }

  /** Returns 12 digits that sort after every earlier result. */
  private generateDigits(): string {
    return String(this.sequenceNumber++).padStart(12, '0');
  }

  private generateData(
    recordType: string,
    isValid = !this.random.drawBoolean(INVALID_DATA_PROBABILITY),
  ) {
    return dataBuilders[recordType]!(this.generateDigits(), isValid);
  }

  private async saveNewRecord(client: Client, recordType: string, data: SimulatedRecord['data']) {
    const record = { recordType, id: `00000000-0000-4000-8000-${this.generateDigits()}`, data };
    await client.runConfirmedAction(writeRecords([record as RecordWrite]));
    this.model.addCreation(record, client.getClockMs());
  }

  private async saveEdit(
    client: Client,
    seenRecord: SimulatedRecord,
    data: SimulatedRecord['data'],
  ) {
    const record = { ...seenRecord, data };
    await client.runConfirmedAction(writeRecords([record as RecordWrite]));
    this.model.addEdit(seenRecord, record, client.getClockMs());
  }
}
