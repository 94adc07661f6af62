import type {KeyValueStorage} from 'services/types';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While true, every write fails. */
  isFull = false;

  getItem(key: string): Promise<string | null> {
    return Promise.resolve(this.items.get(key) ?? null);
  }

  setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      return Promise.reject(new Error(`No space left to write "${key}"`));
    }
    this.items.set(key, value);
    return Promise.resolve();
  }

  removeItem(key: string): Promise<void> {
    this.items.delete(key);
    return Promise.resolve();
  }
}
