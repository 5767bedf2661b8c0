import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** AsyncStorage, which is localStorage in a browser, with a switch that makes writes fail. */
export class BrowserStorage implements KeyValueStorage {
  isFull = false;

  readonly getItem = AsyncStorage.getItem;
  readonly removeItem = AsyncStorage.removeItem;
  readonly getAllKeys = AsyncStorage.getAllKeys;

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) throw new Error(`Cannot write key "${key}": storage is full`);
    await AsyncStorage.setItem(key, value);
  }
}
