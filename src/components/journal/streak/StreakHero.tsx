import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../../domain/journal/types';
import type { LocalDate } from '../../../../domain/shared/localDate';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { useJournalNavigation } from '../../../hooks/journal/useJournalNavigation';
import type { StreakStatus } from '../../../hooks/journal/useStreak';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Touchable } from '../../ui/Touchable';
import { StreakHeading } from './StreakHeading';
import { WeekStrip } from './WeekStrip';

interface StreakHeroProps {
  streak: StreakStatus;
  latestEntry: BrewEntry | undefined;
}

export function StreakHero({ streak, latestEntry }: StreakHeroProps) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { startBrew, repeatBrew } = useJournalNavigation();
  const { getShortBeanLabel, getMethodLabel } = useBrewLabels();

  function handleSelectDate(localDate: LocalDate): void {
    if (localDate === streak.today && !streak.brewDates.has(localDate)) {
      startBrew();
    } else {
      navigation.navigate('BrewCalendar', { localDate });
    }
  }

  return (
    <Card tone="primary" isHero gap="lg">
      <Touchable
        accessibilityHint={t('calendar.title')}
        onPress={() => navigation.navigate('BrewCalendar')}
      >
        <StreakHeading streak={streak} />
      </Touchable>
      <WeekStrip streak={streak} onSelectDate={handleSelectDate} />
      {latestEntry ? (
        <ButtonRow>
          <Button
            label={t(
              latestEntry.beanName ? 'tab.repeatBrew' : 'tab.repeatMethod',
              {
                beanName: getShortBeanLabel(latestEntry),
                method: getMethodLabel(latestEntry.method),
              },
            )}
            icon={Repeat}
            isExpanded
            onPress={() => repeatBrew(latestEntry)}
          />
          <Button
            label={t('tab.newBrew')}
            icon={Plus}
            variant="outlined"
            onPress={startBrew}
          />
        </ButtonRow>
      ) : (
        <Button label={t('logBrew')} icon={Plus} onPress={startBrew} />
      )}
    </Card>
  );
}
