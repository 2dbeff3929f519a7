import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30000;

/** Returns the current epoch milliseconds, updated twice a minute. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}
