import { ApiError, createNetworkError } from "@/lib/api/errors";
import { ExponentialBackoff } from "@/lib/backoff";

import { pullCollection } from "./pull";
import { type PushContext, pushMutation } from "./push";
import type { Collection } from "./SyncStore";

export const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
const OFFLINE_ERROR = createNetworkError("The API is unreachable");

/**
 * Runs pushes and pulls one at a time. That keeps the queue's order, and no pull can return a state
 * from before a mutation that has already left the queue.
 */
export class SyncScheduler {
  private isEnabled = false;
  private lastTask = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly backoff = new ExponentialBackoff(INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);

  constructor(private readonly context: PushContext) {}

  /** While disabled, no request starts, so queued edits stay unsent and can still merge. */
  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.cancelRetry();
  }

  /** Sends the queue, unless it is waiting for a retry. Never rejects. */
  pushQueue(): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        while (this.isEnabled && this.retryTimer === undefined) {
          const [mutation] = this.context.store.getQueue().mutations;
          if (!mutation) return;
          await pushMutation(this.context, mutation);
          this.backoff.resetDelay();
        }
      } catch (error) {
        if (this.isEnabled) this.scheduleRetry(error);
      }
    });
  }

  /** Downloads `collection`. A failure keeps the replica, is recorded, and never rejects. */
  pullReplica(collection: Collection): Promise<void> {
    const { api, store } = this.context;
    return this.enqueueTask(async () => {
      store.setLoadError(collection, this.isEnabled ? undefined : OFFLINE_ERROR);
      if (!this.isEnabled) return;
      await pullCollection(api, store, collection).catch((error: Error) =>
        store.setLoadError(collection, error),
      );
    });
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private scheduleRetry(error: unknown): void {
    const retryAfterS = error instanceof ApiError ? (error.retryAfterS ?? 0) : 0;
    const delayMs = Math.max(this.backoff.recordFailure(), retryAfterS * 1000);
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      void this.pushQueue();
    }, delayMs);
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task);
    return this.lastTask;
  }
}
