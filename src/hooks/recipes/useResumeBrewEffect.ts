import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSessionInProgress } from '../../store/recipes/playerSlice';

/** An older brew, such as a cold brew, stays on the Brew tab instead of opening at every launch. */
const MAX_IDLE_DURATION_MS = 30 * millisecondsInMinute;

/** Opens the player at launch when the app was terminated during a recent brew. */
export function useResumeBrewEffect(): void {
  const navigation = useNavigation();
  const [sessionAtLaunch] = useState(useAppSelector(selectSessionInProgress));

  useEffect(() => {
    if (!sessionAtLaunch) {
      return;
    }
    const isRecent =
      Date.now() -
        (sessionAtLaunch.stoppedAt ?? sessionAtLaunch.stepStartedAt) <=
      MAX_IDLE_DURATION_MS;
    const isOpenedByLink = (navigation.getState()?.routes.length ?? 1) > 1;
    if (isRecent && !isOpenedByLink) {
      navigation.navigate('RecipePlayer');
    }
  }, [navigation, sessionAtLaunch]);
}
