import { rangeRight } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLevelRank } from '../../../domain/passport/levelRanks';
import { joinDetails } from '../../utils/joinDetails';
import { LevelStamp } from '../artwork/LevelStamp';
import { AppText } from '../ui/AppText';
import { ChipRow } from '../ui/ChipRow';
import { Stack } from '../ui/Stack';

/** Shows the next level's stamp faded, then every earned one from the newest. */
export function LevelStampRow({ currentLevel }: { currentLevel: number }) {
  const { t } = useTranslation('passport');

  return (
    <ChipRow>
      {rangeRight(1, currentLevel + 2).map(level => {
        const isEarned = level <= currentLevel;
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
          >
            <View style={!isEarned && styles.unearned}>
              <LevelStamp level={level} size={72} />
            </View>
            <AppText variant="labelMedium" isMuted={!isEarned}>
              {rank}
            </AppText>
          </Stack>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ unearned: { opacity: 0.3 } });
