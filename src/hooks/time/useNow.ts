import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30000;

/** Returns the current epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return now;
}
