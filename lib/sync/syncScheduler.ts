import { getBackoffDelayMs } from './backoff';
import { createMutex } from './mutex';

export interface SyncProgress {
  isSyncing: boolean;
  hasFailed?: boolean;
}

/** Runs one sync at a time and retries a failed one with backoff. */
export class SyncScheduler {
  private readonly runExclusive = createMutex();
  /** Null while disabled. */
  private controller: AbortController | null = null;
  /** The run that has been requested but has not started. Further requests share it. */
  private waitingRun: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly runSync: (signal: AbortSignal) => Promise<void>,
    private readonly onProgress: (progress: SyncProgress) => void,
  ) {}

  /** Enabling starts a sync. Disabling aborts the running one and cancels the retry. */
  setEnabled(isEnabled: boolean): void {
    if (isEnabled === (this.controller !== null)) return;
    this.controller?.abort();
    this.controller = isEnabled ? new AbortController() : null;
    this.failureCount = 0;
    clearTimeout(this.retryTimer);
    if (isEnabled) void this.requestSync();
  }

  /** Resolves when a sync that started after this call has ended, whether or not it succeeded. */
  requestSync(): Promise<void> {
    this.waitingRun ??= this.runExclusive(() => {
      this.waitingRun = null;
      return this.controller ? this.attemptSync(this.controller.signal) : Promise.resolve();
    });
    return this.waitingRun;
  }

  /** Syncs unless `isUpToDate` returns true once the running and waiting syncs have ended. */
  async requestSyncUnless(isUpToDate: () => boolean): Promise<void> {
    if (await this.runExclusive(async () => isUpToDate())) return;
    await this.requestSync();
  }

  private async attemptSync(signal: AbortSignal): Promise<void> {
    clearTimeout(this.retryTimer);
    this.onProgress({ isSyncing: true });
    try {
      await this.runSync(signal);
      this.failureCount = 0;
    } catch {
      if (!signal.aborted) this.scheduleRetry();
    }
    this.onProgress({ isSyncing: false, hasFailed: this.failureCount > 0 });
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.requestSync(), getBackoffDelayMs(this.failureCount));
  }
}
