import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { BrewSession } from '../../../../domain/recipes/brewSession';
import { getActualTimeS } from '../../../../domain/recipes/buildJournalPrefill';
import { SPACING } from '../../../theme/metrics';
import { StateIllustration } from '../../artwork/StateIllustration';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressRing } from '../../ui/ProgressRing';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Stack } from '../../ui/Stack';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { RecipeStats } from '../RecipeStats';

interface BrewSummaryProps {
  session: BrewSession;
  onLog: () => void;
  onClose: () => void;
}

export function BrewSummary({ session, onLog, onClose }: BrewSummaryProps) {
  const { t } = useTranslation(['recipes', 'common']);
  const isCompact = useIsCompactWidth();
  const illustrationSize = isCompact ? 144 : 200;

  return (
    <Screen
      header={<ScreenHeader title={session.recipe.title} />}
      footer={
        <>
          <Button label={t('player.log')} icon={NotebookPen} onPress={onLog} />
          <Button label={t('common:done')} variant="tonal" onPress={onClose} />
        </>
      }
    >
      <Stack gap="xxl" justify="center" isExpanded>
        <Stack align="center">
          <Animated.View entering={ZoomIn}>
            <ProgressRing
              progress={1}
              size={illustrationSize + SPACING.xxxl}
              strokeWidth={10}
            >
              <StateIllustration name="allDone" size={illustrationSize} />
            </ProgressRing>
          </Animated.View>
        </Stack>
        <Stack gap="xs">
          <AppText
            variant={isCompact ? 'headlineSmall' : 'headlineLarge'}
            role="heading"
            align="center"
          >
            {t('player.finishedTitle')}
          </AppText>
          <AppText variant="bodyLarge" isMuted align="center">
            {t('player.finishedMessage')}
          </AppText>
        </Stack>
        <Card tone="tertiary" isHero padding="lg">
          <RecipeStats
            recipe={session.recipe}
            timeS={getActualTimeS(session)}
          />
        </Card>
      </Stack>
    </Screen>
  );
}
