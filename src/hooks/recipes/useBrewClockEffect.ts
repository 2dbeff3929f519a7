import { useEffect } from 'react';
import { listStepEnds } from '../../../domain/recipes/brewSession';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  clockAdvanced,
  selectBrewSession,
} from '../../store/recipes/playerSlice';
import { useIsAppActive } from '../device/useIsAppActive';

/** A step that ended longer ago than this ended while the app was in the background, and gets no haptic. */
const MAX_HAPTIC_DELAY_MS = 2000;

/** Advances the brew at each step's end and plays the haptic, whichever screen is open. */
export function useBrewClockEffect(): void {
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectBrewSession);
  const isAppActive = useIsAppActive();
  const endsAt =
    session && isAppActive ? listStepEnds(session)[0]?.endsAt : undefined;

  useEffect(() => {
    if (endsAt === undefined) {
      return undefined;
    }
    const timer = setTimeout(
      () => {
        // A timer can fire slightly before the wall clock reaches its deadline.
        const now = Math.max(Date.now(), endsAt);
        if (now - endsAt <= MAX_HAPTIC_DELAY_MS) {
          haptics.playFeedback('success');
        }
        dispatch(clockAdvanced(now));
      },
      Math.max(0, endsAt - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [endsAt, dispatch, haptics]);
}
