import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';

export function StreakHeading({
  streak: { runningDays, brewDates, today },
}: {
  streak: StreakStatus;
}) {
  const { t } = useTranslation('journal');
  const isRunning = runningDays > 0;
  const runningMessage = brewDates.has(today)
    ? t('streak.doneToday')
    : t('streak.extend', { nextDayCount: runningDays + 1 });
  return (
    <Row gap="md">
      <IconTile
        icon={Flame}
        tone={isRunning ? 'accent' : 'primary'}
        variant="filled"
      />
      <Stack gap="none" isExpanded>
        <AppText variant="headlineSmall" role="heading">
          {isRunning
            ? t('streak.title', { count: runningDays })
            : t('streak.startTitle')}
        </AppText>
        <AppText>{isRunning ? runningMessage : t('streak.start')}</AppText>
      </Stack>
    </Row>
  );
}
