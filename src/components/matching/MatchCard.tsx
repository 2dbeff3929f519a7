import { intersection } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { BeanMatch } from '../../hooks/matching/useBeanMatch';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { ScoreRing } from '../ui/ScoreRing';
import { Stack } from '../ui/Stack';
import { EstimateNote } from './EstimateNote';
import { IntensityBars } from './IntensityBars';
import { MatchReason } from './MatchReason';

export function MatchCard({ match }: { match: BeanMatch }) {
  const { t } = useTranslation('matching');
  const { formatNotes } = useMatchText();
  const { bean, profile, score, explanation } = match;
  const { verdict, formulaScore, ratingsShare } = explanation;
  const excludedNotes = intersection(bean.notes, profile.excludedNotes);
  const isExcluded = excludedNotes.length > 0;
  const breakdown =
    ratingsShare === 0
      ? t('match.fromAnswers')
      : t('match.breakdown', {
          formulaScore,
          ratingsShare: `${ratingsShare > 0 ? '+' : '−'}${Math.abs(ratingsShare)}`,
        });

  return (
    <Card>
      <Row gap="md">
        <ScoreRing score={score} size={56} />
        <Stack gap="xxs" isExpanded>
          <AppText variant="titleLarge" role="heading">
            {isExcluded ? t('match.excludedTitle') : t(`verdicts.${verdict}`)}
          </AppText>
          {isExcluded ? (
            <AppText color="accent">
              {t('profile.excludedNotes', {
                notes: formatNotes(excludedNotes),
              })}
            </AppText>
          ) : (
            <AppText variant="bodySmall" isMuted>
              {breakdown}
            </AppText>
          )}
        </Stack>
      </Row>
      {!isExcluded && <MatchReason match={match} />}
      <IntensityBars values={bean} preferredValues={profile} />
      <EstimateNote bean={bean} />
    </Card>
  );
}
