import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listStepEnds,
  type BrewSession,
} from '../../../domain/recipes/brewSession';
import { PLAYER_LINK } from '../../../domain/recipes/recipeLinks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSessionInProgress } from '../../store/recipes/playerSlice';
import {
  replaceStepNotifications,
  type StepNotification,
} from '../../store/recipes/replaceStepNotifications';
import { joinDetails } from '../../utils/joinDetails';
import { useIsAppActive } from '../device/useIsAppActive';
import { useLatestCallback } from '../useLatestCallback';
import { useRecipeLabels } from './useRecipeLabels';

/** Keeps a notification scheduled for each remaining step end while the app is in the background. */
export function useStepNotificationsEffect(): void {
  const { t } = useTranslation('recipes');
  const { formatWaterTarget } = useRecipeLabels();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSessionInProgress);
  const backgroundSession = useIsAppActive() ? null : session;
  // A session restored at launch may have left notifications behind.
  const mayHaveNotificationsRef = useRef(session !== null);

  const buildNotifications = useLatestCallback(
    (brewSession: BrewSession): StepNotification[] => {
      const { title, steps, method } = brewSession.recipe;
      return listStepEnds(brewSession)
        .filter(({ endsAt }) => endsAt > Date.now())
        .map(({ stepIndex, endsAt }) => {
          const nextStep = steps[stepIndex + 1];
          return {
            channel: { id: 'brew-timer', name: t('player.title') },
            link: PLAYER_LINK,
            title,
            body: nextStep
              ? joinDetails(formatWaterTarget(nextStep, method), nextStep.text)
              : t('player.finishedTitle'),
            showAt: endsAt,
          };
        });
    },
  );

  useEffect(() => {
    const notifications = backgroundSession
      ? buildNotifications(backgroundSession)
      : [];
    if (notifications.length > 0 || mayHaveNotificationsRef.current) {
      dispatch(replaceStepNotifications(notifications));
    }
    mayHaveNotificationsRef.current = notifications.length > 0;
  }, [backgroundSession, buildNotifications, dispatch]);
}
