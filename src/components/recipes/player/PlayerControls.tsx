import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getStepDurationMs,
  type BrewSession,
  type PlayerCommand,
} from '../../../../domain/recipes/brewSession';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';

function getMainControl(session: BrewSession) {
  if (getStepDurationMs(session) === 0) {
    return { command: 'complete', labelKey: 'complete', icon: Check } as const;
  }
  if (session.status === 'running') {
    return { command: 'pause', labelKey: 'pause', icon: Pause } as const;
  }
  return {
    command: 'resume',
    labelKey: session.status === 'ready' ? 'start' : 'resume',
    icon: Play,
  } as const;
}

interface PlayerControlsProps {
  session: BrewSession;
  onCommand: (command: PlayerCommand) => void;
}

export function PlayerControls({ session, onCommand }: PlayerControlsProps) {
  const { t } = useTranslation('recipes');
  const { command, labelKey, icon } = getMainControl(session);

  return (
    <Row gap="xxl" justify="center" style={styles.controls}>
      <IconButton
        icon={SkipBack}
        label={t('player.previous')}
        size={60}
        isDisabled={session.status === 'ready' && session.stepIndex === 0}
        onPress={() => onCommand('back')}
      />
      <IconButton
        icon={icon}
        label={t(`player.${labelKey}`)}
        variant="filled"
        size={88}
        style={styles.mainControl}
        onPress={() => onCommand(command)}
      />
      <IconButton
        icon={SkipForward}
        label={t('player.skip')}
        size={60}
        onPress={() => onCommand('skip')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: SPACING.sm },
  mainControl: { borderRadius: RADIUS.extraLarge },
});
