import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Row } from './Row';
import { STAR_SCORES, StarShape } from './StarShape';
import { Touchable } from './Touchable';

interface StarRatingInputProps {
  /** Names the group for screen readers. */
  label: string;
  value: number | null;
  onChange: (score: number) => void;
  size?: number;
}

export function StarRatingInput({
  label,
  value,
  onChange,
  size = 32,
}: StarRatingInputProps) {
  const { t } = useTranslation('common');

  return (
    <Row gap="none" role="radiogroup" aria-label={label}>
      {STAR_SCORES.map((score, index) => (
        <Touchable
          key={score}
          accessibilityRole="radio"
          aria-label={t('stars', { count: score })}
          aria-checked={score === value}
          onPress={() => onChange(score)}
          style={styles.star}
        >
          <StarShape size={size} fillRatio={(value ?? 0) - index} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
