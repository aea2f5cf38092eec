/** In-memory stand-ins for the device's storage, clock, network and app state. */
import type { Clock, KeyValueStorage, TokenStore, Unsubscribe } from '@/lib/dependencies';

export class FakeClock implements Clock {
  constructor(private time: number) {}

  getTime(): number {
    return this.time;
  }

  /** `time` is epoch milliseconds or an RFC 3339 timestamp. */
  setTime(time: number | string): void {
    this.time = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }
}

export class InMemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While true, every write rejects, as on a full disk. */
  isFailing = false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable();
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable();
    this.values.delete(key);
  }

  /** AsyncStorage promises no order, so the keys are returned newest first to expose code that assumes one. */
  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()].reverse();
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }

  private assertWritable(): void {
    if (this.isFailing) throw new Error('The storage is full');
  }
}

export class InMemoryTokenStore implements TokenStore {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}

export class FakeNetwork {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}

export class FakeForeground {
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    this.listeners.forEach((listener) => listener(isForeground));
  }
}
