import { range } from 'es-toolkit';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { getLevelRank } from '../../../domain/passport/levelRanks';
import { joinDetails } from '../../utils/joinDetails';
import { LevelStamp } from '../artwork/LevelStamp';
import { AppText } from '../ui/AppText';
import { ChipRow } from '../ui/ChipRow';
import { Stack } from '../ui/Stack';

const UNEARNED_LEVEL_COUNT = 4;

/** Shows the earned stamps and the next ones faded, in ascending order, scrolled to `currentLevel`. */
export function LevelStampRow({ currentLevel }: { currentLevel: number }) {
  const { t } = useTranslation('passport');
  const frame = useSafeAreaFrame();
  const scrollViewRef = useRef<ScrollView>(null);

  function centerStamp({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, layout.x + (layout.width - frame.width) / 2),
      animated: false,
    });
  }

  return (
    <ChipRow ref={scrollViewRef}>
      {range(1, currentLevel + UNEARNED_LEVEL_COUNT + 1).map(level => {
        const isEarned = level <= currentLevel;
        const isCurrent = level === currentLevel;
        const rank = t(`ranks.${getLevelRank(level)}`);
        return (
          <Stack
            key={level}
            gap="xs"
            align="center"
            accessible
            aria-label={joinDetails(
              t('levelWithRank', { level, rank }),
              isEarned && t('badges.earned'),
            )}
            onLayout={isCurrent ? centerStamp : undefined}
          >
            <View style={!isEarned && styles.unearned}>
              <LevelStamp level={level} size={isCurrent ? 92 : 72} />
            </View>
            <AppText variant="labelMedium" isMuted={!isCurrent}>
              {rank}
            </AppText>
          </Stack>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ unearned: { opacity: 0.3 } });
