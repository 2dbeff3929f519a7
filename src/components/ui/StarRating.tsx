import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Row } from './Row';
import { STAR_SCORES, StarShape } from './StarShape';

interface StarRatingProps {
  /** From 0 to 5. */
  rating: number;
  size?: number;
}

export function StarRating({ rating, size = 16 }: StarRatingProps) {
  const { t } = useTranslation('common');

  return (
    <Row
      gap="xxs"
      accessible
      role="img"
      aria-label={t('starRating', { rating: round(rating, 1) })}
    >
      {STAR_SCORES.map((score, index) => (
        <StarShape key={score} size={size} fillRatio={rating - index} />
      ))}
    </Row>
  );
}
