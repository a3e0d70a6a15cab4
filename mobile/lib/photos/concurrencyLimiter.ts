export type ConcurrencyLimiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts tasks in call order, with at most `maxCount` running. */
export function createConcurrencyLimiter(maxCount: number): ConcurrencyLimiter {
  const waitQueue: (() => void)[] = [];
  let runningCount = 0;

  return async (task) => {
    if (runningCount < maxCount) runningCount += 1;
    else await new Promise<void>((resolve) => waitQueue.push(resolve));
    try {
      return await task();
    } finally {
      const startNextTask = waitQueue.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}
