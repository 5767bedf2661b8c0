import isEqual from 'fast-deep-equal';

import type { Collection, Repository, StorageProblem } from '../persistence/Repository';

/** The stored copy of a list that lives in memory, so that alarms keep working while storage fails. */
export class StoredList<T> {
  private storedRecords: T[] = [];
  private problem: StorageProblem | null = 'readFailed';

  constructor(
    private readonly repository: Repository,
    private readonly collection: Collection<T>,
  ) {}

  /** Whether the latest read returned every stored record. */
  get isComplete(): boolean {
    return this.problem === null;
  }

  async readRecords(): Promise<T[]> {
    const { records, problem } = await this.repository.readRecords(this.collection);
    this.problem = problem;
    if (problem !== 'readFailed') this.storedRecords = records;
    return this.storedRecords;
  }

  /** Writes only if `records` differ from storage, so a later call also repeats a failed write. */
  async writeRecords(records: T[]): Promise<void> {
    if (isEqual(records, this.storedRecords)) return;
    if (this.problem === 'readFailed') {
      throw new Error(`Refusing to overwrite key "${this.collection.key}": its latest read failed`);
    }
    this.storedRecords = await this.repository.updateRecords(this.collection, () => records);
  }
}
