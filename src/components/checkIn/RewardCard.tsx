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
        <Row key={code} justify="space-between" isWrapping>
          <AppText>{t('result.newBadge')}</AppText>
          <Row>
            <BadgeArtwork code={code} size={36} isEarned />
            <AppText variant="labelLarge">
              {t(`passport:badges.names.${code}`)}
            </AppText>
          </Row>
        </Row>
      ))}
      {level > previousLevel && (
        <Row justify="space-between" isWrapping>
          <AppText>{t('result.newLevel', { level })}</AppText>
          <Row>
            <LevelStamp level={level} size={36} />
            <AppText variant="labelLarge">
              {t(`passport:ranks.${getLevelRank(level)}`)}
            </AppText>
          </Row>
        </Row>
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
