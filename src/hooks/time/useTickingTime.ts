import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useIsAppActive } from '../device/useIsAppActive';

/** Returns the current time, updated at each whole second after `originAt`. Null stops the updates. */
export function useTickingTime(originAt: number | null): number {
  const isAppActive = useIsAppActive();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (originAt === null || !isAppActive) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    const updateTime = () => {
      const currentTime = Date.now();
      setNow(currentTime);
      timer = setTimeout(
        updateTime,
        millisecondsInSecond -
          ((currentTime - originAt) % millisecondsInSecond),
      );
    };
    updateTime();
    return () => clearTimeout(timer);
  }, [originAt, isAppActive]);

  return now;
}
