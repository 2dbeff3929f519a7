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
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TitleBlock } from '../../ui/TitleBlock';
import { useIsLargeText } from '../../ui/useIsLargeText';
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
  const amounts = joinDetails(
    formatGrams(doseG),
    formatGrams(waterG),
    waterTemperatureC !== null && formatCelsius(waterTemperatureC),
  );
  // In the header, large text would be truncated and would push the instruction out of view.
  const isLargeText = useIsLargeText();
  useKeepAwake();

  return (
    <Screen
      header={
        <ScreenHeader
          title={isLargeText ? undefined : title}
          subtitle={isLargeText ? undefined : amounts}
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
      {isLargeText && (
        <Card>
          <Row>
            <TitleBlock title={title} subtitle={amounts} />
          </Row>
        </Card>
      )}
    </Screen>
  );
}
