import { useKeepAwake } from 'expo-keep-awake';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import type {
  BrewSession,
  PlayerCommand,
} from '../../../../domain/recipes/brewSession';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { NotificationPermissionBanner } from '../../notifications/NotificationPermissionBanner';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Countdown } from './Countdown';
import { PlayerControls } from './PlayerControls';
import { StepInstructions } from './StepInstructions';
import { UpcomingSteps } from './UpcomingSteps';

interface ActivePlayerProps {
  session: BrewSession;
  onCommand: (command: PlayerCommand) => void;
  onStop: () => void;
}

export function ActivePlayer({
  session,
  onCommand,
  onStop,
}: ActivePlayerProps) {
  const { t } = useTranslation('recipes');
  const { formatGrams, formatCelsius } = useFormatters();
  const { title, doseG, waterG, waterTemperatureC } = session.recipe;
  const isReady = session.status === 'ready';
  useKeepAwake();

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(
            formatGrams(doseG),
            formatGrams(waterG),
            waterTemperatureC !== null && formatCelsius(waterTemperatureC),
          )}
          actions={
            !isReady && (
              <IconButton
                icon={TimerOff}
                label={t('player.stop')}
                onPress={onStop}
              />
            )
          }
        />
      }
      footer={<PlayerControls session={session} onCommand={onCommand} />}
    >
      {/* A new key reads the clock again, so no frame shows the time of the previous tick. */}
      <Countdown key={session.stepStartedAt} session={session} />
      <StepInstructions session={session} />
      {isReady && (
        <NotificationPermissionBanner message={t('player.alertsMessage')} />
      )}
      <UpcomingSteps session={session} />
    </Screen>
  );
}
