import { delay } from 'es-toolkit';
import type { NetworkActivity } from './createConnectionControl';

const IDLE_DURATION_MS = 500;
const POLL_INTERVAL_MS = 100;

function isLoading({ connection, pendingCallCount }: NetworkActivity): boolean {
  const hasBusyElement = document.querySelector('[aria-busy="true"]') !== null;
  return connection !== 'stalled' && (pendingCallCount > 0 || hasBusyElement);
}

/** Resolves to `true` once nothing loads and the content is stable, or to `false` on timeout. */
export async function waitUntilIdle(
  activity: NetworkActivity,
  timeoutMs: number,
) {
  const startedAt = performance.now();
  let lastMutationAt = startedAt;
  const observer = new MutationObserver(() => {
    lastMutationAt = performance.now();
  });
  observer.observe(document.body, { childList: true, subtree: true });

  let isIdle = false;
  while (!isIdle && performance.now() - startedAt < timeoutMs) {
    await delay(POLL_INTERVAL_MS);
    const idleMs =
      performance.now() - Math.max(lastMutationAt, activity.lastRequestAt);
    isIdle = idleMs >= IDLE_DURATION_MS && !isLoading(activity);
  }
  observer.disconnect();
  return isIdle;
}
