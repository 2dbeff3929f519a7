import { memoize, Mutex } from 'es-toolkit';

/** Runs `task` after every earlier task of the same `lockName` has settled. */
export type RunExclusive = <Result>(
  lockName: string,
  task: () => Promise<Result>,
) => Promise<Result>;

export function createLocks(): RunExclusive {
  const getMutex = memoize((_lockName: string) => new Mutex());
  return async (lockName, task) => {
    const mutex = getMutex(lockName);
    await mutex.acquire();
    try {
      return await task();
    } finally {
      mutex.release();
    }
  };
}
