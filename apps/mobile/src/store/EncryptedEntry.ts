import type { Services } from '@/services/Services';

export type StorageServices = Pick<Services, 'diskStorage' | 'secureStorage' | 'cipher'>;

/** A value as it lies on disk: one row for `root`, and one for each of `parts`. */
interface SplitValue {
  root: object;
  parts: object[];
}

interface EntrySnapshot extends SplitValue {
  value: object;
}

/** Divides a value so that a small change rewrites little. */
export interface EntryLayout {
  /** Returns the same objects as `previous.parts` for unchanged parts, and never fewer parts. */
  splitValue(value: object, previous: EntrySnapshot | undefined): SplitValue;
  joinValue(splitValue: SplitValue): object;
}

const SINGLE_ROW_LAYOUT: EntryLayout = {
  splitValue: (value) => ({ root: value, parts: [] }),
  joinValue: ({ root }) => root,
};

/** One value on disk, as JSON rows that are encrypted under one key. Calls must not overlap. */
export class EncryptedEntry {
  private readonly secretName: string;
  private readonly partKeyPrefix: string;
  private encryptionKey: string | null = null;
  /** The value last read or passed to `writeValue`. */
  private snapshot: EntrySnapshot | undefined;
  /** The parts that are known to be on disk, by index. */
  private storedParts: (object | undefined)[] = [];

  constructor(
    private readonly services: StorageServices,
    private readonly key: string,
    private readonly layout: EntryLayout = SINGLE_ROW_LAYOUT,
  ) {
    this.secretName = `encryption-key.${key}`;
    this.partKeyPrefix = `${key}.`;
  }

  /** Returns null if the entry is absent. Rejects if any of its rows is missing or unreadable. */
  async readValue(): Promise<object | null> {
    const { diskStorage, secureStorage } = this.services;
    const [rootCiphertext, encryptionKey] = await Promise.all([
      diskStorage.getItem(this.key),
      secureStorage.getItem(this.secretName),
    ]);
    if (rootCiphertext === null && (await this.listPartKeys()).length === 0) return null;
    this.encryptionKey = encryptionKey;

    const { partCount = 0, ...root } = await this.decryptRow(this.key, rootCiphertext);
    const parts = await Promise.all(
      Array.from({ length: partCount }, async (_, index) => {
        const partKey = this.partKeyPrefix + index;
        return this.decryptRow(partKey, await diskStorage.getItem(partKey));
      }),
    );
    // A root without parts is the whole value, as in every entry of format 1.
    const value = partCount === 0 ? root : this.layout.joinValue({ root, parts });
    this.snapshot = partCount === 0 ? undefined : { value, root, parts };
    this.storedParts = parts;
    return value;
  }

  /** Writes the root and the changed parts in one transaction. */
  async writeValue(value: object): Promise<void> {
    const { root, parts } = this.layout.splitValue(value, this.snapshot);
    this.snapshot = { value, root, parts };
    // A write can commit and still reject, so a part counts as unknown until the write resolves.
    this.storedParts = parts.map((part, index) =>
      part === this.storedParts[index] ? part : undefined,
    );

    const rows = new Map<string, object>();
    rows.set(this.key, parts.length === 0 ? root : { ...root, partCount: parts.length });
    parts.forEach((part, index) => {
      if (!this.storedParts[index]) rows.set(this.partKeyPrefix + index, part);
    });
    await this.services.diskStorage.multiSet(await this.encryptRows(rows));
    this.storedParts = parts;
  }

  /** Removes every row in one transaction, also of an unreadable entry, then the encryption key. */
  async removeValue(): Promise<void> {
    this.storedParts = [];
    await this.services.diskStorage.multiRemove([this.key, ...(await this.listPartKeys())]);
    this.snapshot = undefined;
    this.encryptionKey = null;
    await this.services.secureStorage.removeItem(this.secretName);
  }

  private async listPartKeys(): Promise<string[]> {
    const keys = await this.services.diskStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.partKeyPrefix));
  }

  private async decryptRow(
    rowKey: string,
    ciphertext: string | null,
  ): Promise<{ partCount?: number }> {
    if (ciphertext === null) throw new Error(`Row "${rowKey}" is missing.`);
    if (this.encryptionKey === null)
      throw new Error(`No encryption key exists for entry "${this.key}".`);
    return JSON.parse(await this.services.cipher.decrypt(ciphertext, this.encryptionKey));
  }

  private async encryptRows(rows: Map<string, object>): Promise<[string, string][]> {
    const encryptionKey = (this.encryptionKey ??= await this.createEncryptionKey());
    return Promise.all(
      [...rows].map(async ([rowKey, row]): Promise<[string, string]> => [
        rowKey,
        await this.services.cipher.encrypt(JSON.stringify(row), encryptionKey),
      ]),
    );
  }

  private async createEncryptionKey(): Promise<string> {
    const encryptionKey = await this.services.cipher.generateKey();
    await this.services.secureStorage.setItem(this.secretName, encryptionKey);
    return encryptionKey;
  }
}
