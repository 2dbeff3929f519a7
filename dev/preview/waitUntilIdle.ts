import { delay } from 'es-toolkit';
import type { NetworkActivity } from './createConnectionControl';

const IDLE_DURATION_MS = 500;
const POLL_INTERVAL_MS = 100;

/** Matches skeletons, busy buttons and spinners. */
const BUSY_SELECTOR =
  '[aria-busy="true"], [role="progressbar"][aria-valuemax="1"]:not([aria-valuenow])';

function isLoading({ connection }: NetworkActivity): boolean {
  // The screens under the top one stay mounted, and some load only once they are shown.
  const busyElements = [...document.querySelectorAll(BUSY_SELECTOR)];
  return (
    connection !== 'stalled' &&
    busyElements.some(element => element.checkVisibility())
  );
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
