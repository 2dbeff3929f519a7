import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 40000;
const POLL_INTERVAL_MS = 200;

/** Repeats `assertCondition` until it stops throwing, and returns its result. */
export async function waitUntil<Result>(
  assertCondition: () => Result | Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (true) {
    try {
      return await assertCondition();
    } catch (error) {
      if (performance.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
