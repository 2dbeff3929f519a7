import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { CheckInResult } from '../../../domain/checkIn/types';
import {
  computeLevel,
  computeLevelProgress,
} from '../../../domain/miles/levels';
import { getLevelRank } from '../../../domain/passport/levelRanks';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { BadgeArtwork } from '../artwork/BadgeArtwork';
import { LevelStamp } from '../artwork/LevelStamp';
import { EarnedMiles } from '../passport/EarnedMiles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { AchievementRow } from './AchievementRow';

const ARTWORK_SIZE = 52;

export function RewardCard({ result }: { result: CheckInResult }) {
  const { t } = useTranslation(['checkIn', 'passport']);
  const { formatDate, formatTime } = useFormatters();
  const {
    visit,
    isNewVisit,
    milesEvents,
    miles,
    newBadgeCodes,
    nextCountedAt,
  } = result;
  const { level, fraction, milesToNextLevel } = computeLevelProgress(miles);
  const previousLevel = computeLevel(
    miles - sumBy(milesEvents, event => event.points),
  );

  return (
    <Card>
      {isNewVisit && !visit.isCounted && (
        <AppText>
          {t('result.repeat', {
            date: formatDate(nextCountedAt),
            time: formatTime(nextCountedAt),
          })}
        </AppText>
      )}
      {milesEvents.map(event => (
        <Row key={event.id} justify="space-between">
          <AppText>{t(`passport:history.kinds.${event.kind}`)}</AppText>
          <EarnedMiles points={event.points} />
        </Row>
      ))}
      {newBadgeCodes.map(code => (
        <AchievementRow
          key={code}
          artwork={<BadgeArtwork code={code} size={ARTWORK_SIZE} isEarned />}
          caption={t('result.newBadge')}
          title={t(`passport:badges.names.${code}`)}
        />
      ))}
      {level > previousLevel && (
        <AchievementRow
          artwork={<LevelStamp level={level} size={ARTWORK_SIZE} />}
          caption={t('result.newLevel', { level })}
          title={t(`passport:ranks.${getLevelRank(level)}`)}
        />
      )}
      <Row>
        <AppText variant="bodySmall" isMuted>
          {t('passport:level', { level })}
        </AppText>
        <ProgressBar
          progress={fraction}
          isExpanded
          accessibilityLabel={t('passport:toNextLevel', {
            miles: milesToNextLevel,
            level: level + 1,
          })}
        />
        <AppText variant="bodySmall" isMuted>
          {t('passport:level', { level: level + 1 })}
        </AppText>
      </Row>
    </Card>
  );
}
