import type { KeyValueStorage } from '@/services/KeyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.values.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    if (this.isFull) return Promise.reject(new Error(`Cannot write key "${key}": storage is full`));
    this.values.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.values.delete(key);
    return Promise.resolve();
  }

  getAllKeys(): Promise<readonly string[]> {
    return Promise.resolve([...this.values.keys()]);
  }
}
