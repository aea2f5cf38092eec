import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import type { createRealServerDependencies } from '@/dev/testing/realServer';
import type { Dependencies } from '@/lib/dependencies';
import { createServices, type Services } from '@/lib/store/services';

type StandIns = Awaited<ReturnType<typeof createRealServerDependencies>>;

/** Returns a view of `target` that calls `beforeWrite` before each of the named methods. */
function interceptWrites<T extends object>(target: T, methodNames: (keyof T)[], beforeWrite: () => void): T {
  const view: T = Object.create(target);
  for (const name of methodNames) {
    const method = target[name] as (...parameters: unknown[]) => unknown;
    view[name] = ((...parameters: unknown[]) => {
      beforeWrite();
      return method.apply(target, parameters);
    }) as T[keyof T];
  }
  return view;
}

/** The app's real services on storage that outlives them, in a process that can die before any write. */
export class SimulatedDevice {
  services!: Services;
  /** Every id that the app has created, which are its mutation ids. */
  readonly createdIds: string[] = [];
  private process = { remainingWriteCount: Infinity, hasCrashed: false };

  constructor(
    readonly index: number,
    readonly clockOffsetMs: number,
    readonly standIns: StandIns,
    private readonly httpAdapter: AxiosAdapter,
  ) {}

  get hasCrashed(): boolean {
    return this.process.hasCrashed;
  }

  /** The process dies instead of making the write that follows the next `writeCount` ones. */
  scheduleCrash(writeCount: number): void {
    this.process.remainingWriteCount = writeCount;
  }

  async launchApp(): Promise<void> {
    this.services?.stop();
    this.process = { remainingWriteCount: Infinity, hasCrashed: false };
    this.services = createServices(this.createDependencies());
    await this.services.start();
  }

  private createDependencies(): Dependencies {
    const { standIns, process } = this;
    const beforeWrite = () => {
      process.hasCrashed ||= process.remainingWriteCount === 0;
      if (process.hasCrashed) throw new Error('The simulated process has crashed');
      process.remainingWriteCount -= 1;
    };
    return {
      ...standIns,
      database: interceptWrites(standIns.database, ['transaction'], beforeWrite),
      storage: interceptWrites(standIns.storage, ['setItem', 'removeItem', 'multiRemove'], beforeWrite),
      tokenStore: interceptWrites(standIns.tokenStore, ['writeToken', 'deleteToken'], beforeWrite),
      clock: { getTime: () => Date.now() + this.clockOffsetMs },
      httpAdapter: (config) =>
        process.hasCrashed ? Promise.reject(new Error('Crashed')) : this.httpAdapter(config),
      // The simulation decides when each device syncs.
      createSocket: () => ({ addEventListener() {}, send() {}, close() {} }),
      createId: () => {
        const id = randomUUID();
        this.createdIds.push(id);
        return id;
      },
    };
  }
}
