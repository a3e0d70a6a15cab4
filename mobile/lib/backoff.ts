/** A retry delay that doubles with each consecutive failure, up to `maxDelayMs`. */
export class ExponentialBackoff {
  private failureCount = 0;

  constructor(
    private readonly initialDelayMs: number,
    private readonly maxDelayMs: number,
  ) {}

  /** Counts a failure and returns the delay before the next attempt, in milliseconds. */
  recordFailure(): number {
    const delayMs = Math.min(this.initialDelayMs * 2 ** this.failureCount, this.maxDelayMs);
    this.failureCount += 1;
    return delayMs;
  }

  resetDelay(): void {
    this.failureCount = 0;
  }
}
