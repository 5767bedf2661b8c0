import { Mutex } from 'async-mutex';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { runNativeCall } from '../retry';
import { type Envelope, parseEnvelope, serializeEnvelope } from './envelope';

/** A list of records under one storage key. A single value, such as the settings, is a list of one. */
export interface Collection<T> {
  key: string;
  schema: z.ZodType<T>;
}

/**
 * - `readFailed`: the storage call rejected or timed out, twice. Writes are refused until a read succeeds.
 * - `newerVersion`: a later release wrote the key. Writes to it are refused.
 * - `invalidRecords`: some entries failed validation. The valid ones remain usable and writable.
 */
export type StorageProblem = 'readFailed' | 'newerVersion' | 'invalidRecords';

export interface ReadResult<T> {
  records: T[];
  /** When not null, `records` may be incomplete. */
  problem: StorageProblem | null;
  /** Whether the key also holds invalid entries that the user has acknowledged. */
  hasQuarantinedEntries: boolean;
}

/** Validated, versioned records. A write never overwrites content that could not be read. */
export class Repository {
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly reportProblem: (collection: Collection<unknown>, problem: StorageProblem | null) => void,
  ) {}

  /** Never rejects. */
  readRecords<T>(collection: Collection<T>): Promise<ReadResult<T>> {
    return this.mutex.runExclusive(async () => {
      const envelope = await this.readEnvelope(collection);
      const { records, quarantined } =
        typeof envelope === 'string' ? { records: [], quarantined: [] } : envelope;
      return { records, problem: findProblem(envelope), hasQuarantinedEntries: quarantined.length > 0 };
    });
  }

  /** Atomically applies `update` to the stored records and returns the result. Rejects if nothing was written. */
  async updateRecords<T>(collection: Collection<T>, update: (records: T[]) => T[]): Promise<T[]> {
    const written = await this.updateEnvelope(collection, (envelope) => ({
      ...envelope,
      records: update(envelope.records),
    }));
    return written.records;
  }

  /** Keeps the invalid entries of `collection` in storage and stops reporting them. */
  async quarantineInvalidRecords<T>(collection: Collection<T>): Promise<void> {
    await this.updateEnvelope(collection, ({ records, invalid, quarantined }) => ({
      records,
      invalid: [],
      quarantined: [...quarantined, ...invalid],
    }));
    this.reportProblem(collection, null);
  }

  /** Removes the key, with its invalid and quarantined entries. */
  async removeCollection<T>(collection: Collection<T>): Promise<void> {
    await this.mutex.runExclusive(() => this.storage.removeItem(collection.key));
    this.reportProblem(collection, null);
  }

  /** Lists the stored keys that start with `prefix`, in ascending order. */
  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).sort();
  }

  private updateEnvelope<T>(
    collection: Collection<T>,
    update: (envelope: Envelope<T>) => Envelope<T>,
  ): Promise<Envelope<T>> {
    return this.mutex.runExclusive(async () => {
      const envelope = await this.readEnvelope(collection);
      if (typeof envelope === 'string') {
        throw new Error(`Refusing to overwrite key "${collection.key}": ${envelope}`);
      }
      const updated = update(envelope);
      await this.storage.setItem(collection.key, serializeEnvelope(updated));
      return updated;
    });
  }

  private async readEnvelope<T>(collection: Collection<T>): Promise<Envelope<T> | StorageProblem> {
    const parsedEnvelope = await runNativeCall(async () =>
      parseEnvelope(await this.storage.getItem(collection.key), collection.schema),
    );
    const envelope = parsedEnvelope ?? 'readFailed';
    this.reportProblem(collection, findProblem(envelope));
    return envelope;
  }
}

function findProblem<T>(envelope: Envelope<T> | StorageProblem): StorageProblem | null {
  if (typeof envelope === 'string') return envelope;
  return envelope.invalid.length > 0 ? 'invalidRecords' : null;
}
