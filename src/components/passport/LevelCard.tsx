import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

const COMPACT_WIDTH = 375;
const REGULAR_LAYOUT = {
  gap: 'lg',
  ringSize: 88,
  stampSize: 72,
  totalVariant: 'headlineLarge',
} as const;
const COMPACT_LAYOUT = {
  gap: 'md',
  ringSize: 72,
  stampSize: 57,
  totalVariant: 'headlineSmall',
} as const;

interface LevelCardProps {
  miles: number;
  onPress?: () => void;
}

export function LevelCard({ miles, onPress }: LevelCardProps) {
  const { t } = useTranslation('passport');
  const { level, fraction, milesToNextLevel } = computeLevelProgress(miles);
  const { width, fontScale } = useWindowDimensions();
  const layout =
    width / fontScale < COMPACT_WIDTH ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <Card
      tone="accent"
      isHero
      padding="lg"
      onPress={onPress}
      style={styles.cover}
    >
      <ContentColorContext value={FOIL_COLORS.highlight}>
        <Row gap={layout.gap}>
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
