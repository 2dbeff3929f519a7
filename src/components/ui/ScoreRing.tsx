import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SCORE } from '../../../domain/matching/formulaScore';
import { AppText } from './AppText';
import { ProgressRing } from './ProgressRing';

const MIN_GREEN_SCORE = 60;

interface ScoreRingProps {
  /** A match score from 0 to 100. */
  score: number;
  size?: number;
}

export function ScoreRing({ score, size = 46 }: ScoreRingProps) {
  const { t } = useTranslation('common');
  const roundedScore = Math.round(score);
  const fontSize = Math.round(size / 3);

  return (
    <View
      accessible
      role="img"
      aria-label={t('matchScore', { score: roundedScore })}
    >
      <ProgressRing
        progress={score / MAX_SCORE}
        size={size}
        strokeWidth={size / 11.5}
        color={score >= MIN_GREEN_SCORE ? 'tertiary' : 'secondary'}
      >
        <AppText
          variant="titleMedium"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {roundedScore}
        </AppText>
      </ProgressRing>
    </View>
  );
}
