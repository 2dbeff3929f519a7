import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeLevelProgress } from '../../../domain/miles/levels';
import { getLevelRank } from '../../../domain/passport/levelRanks';
import { LevelStamp } from '../artwork/LevelStamp';
import { FOIL_COLORS, PASSPORT_COVER_COLOR } from '../artwork/stamps/stampInks';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ContentColorContext } from '../ui/contentColor';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';

const REGULAR_LAYOUT = {
  spacing: 'lg',
  ringSize: 88,
  stampSize: 72,
  totalVariant: 'headlineLarge',
} as const;
const COMPACT_LAYOUT = {
  spacing: 'md',
  ringSize: 62,
  stampSize: 48,
  totalVariant: 'headlineSmall',
} as const;

interface LevelCardProps {
  miles: number;
  onPress?: () => void;
}

export function LevelCard({ miles, onPress }: LevelCardProps) {
  const { t } = useTranslation('passport');
  const { level, fraction, milesToNextLevel } = computeLevelProgress(miles);
  const layout = useIsCompactWidth() ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <Card
      tone="accent"
      isHero
      padding={layout.spacing}
      onPress={onPress}
      style={styles.cover}
    >
      <ContentColorContext value={FOIL_COLORS.highlight}>
        <Row gap={layout.spacing}>
          <ProgressRing
            progress={fraction}
            size={layout.ringSize}
            strokeWidth={5}
            strokeColor={FOIL_COLORS.base}
          >
            <LevelStamp level={level} size={layout.stampSize} />
          </ProgressRing>
          <Row gap="none" isExpanded>
            <Stack gap="xxs" isExpanded>
              <AppText variant="overline">
                {t('levelWithRank', {
                  level,
                  rank: t(`ranks.${getLevelRank(level)}`),
                })}
              </AppText>
              <AppText variant={layout.totalVariant}>
                {t('miles', { count: miles })}
              </AppText>
              <AppText>
                {t('toNextLevel', {
                  miles: milesToNextLevel,
                  level: level + 1,
                })}
              </AppText>
            </Stack>
            {onPress && <Icon icon={ChevronRight} size={20} />}
          </Row>
        </Row>
      </ContentColorContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: PASSPORT_COVER_COLOR },
});
