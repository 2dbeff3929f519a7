import { compact } from 'es-toolkit';
import Sprout from 'lucide-react-native/icons/sprout';
import { Trans, useTranslation } from 'react-i18next';
import { parseGrindSetting } from '../../../../domain/journal/grindSetting';
import type {
  Finding,
  ParameterLevel,
} from '../../../../domain/journal/insightTypes';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RICH_TEXT_COMPONENTS } from '../../ui/RichText';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { FindingPlot } from './FindingPlot';

export function FindingCard({ finding }: { finding: Finding }) {
  const { t } = useTranslation('journal');
  const { formatRating } = useFormatters();
  const { formatParameter } = useBrewLabels();
  const { parameter, confidence, grinder, levels, bestLevels, best, rest } =
    finding;
  const isEarlySign = confidence === 'low';

  /** Leaves out a grind setting's unit. */
  function formatShortLevel({ value, position }: ParameterLevel): string {
    const numericSetting =
      parameter === 'grind' && position !== null
        ? parseGrindSetting(String(value))
        : undefined;
    return numericSetting?.numberText ?? formatParameter(parameter, value);
  }

  /** `21–23 clicks`, or one value for a single level. */
  function formatRange(rangeLevels: ParameterLevel[]): string {
    const firstLevel = rangeLevels.length > 1 ? rangeLevels[0] : undefined;
    const lastLevel = rangeLevels.at(-1);
    return compact([
      firstLevel && formatShortLevel(firstLevel),
      lastLevel && formatParameter(parameter, lastLevel.value),
    ]).join('–');
  }

  const bestRange = formatRange(bestLevels);
  return (
    <Card gap="sm">
      <Row justify="space-between" isWrapping>
        <AppText variant="titleLarge" role="heading">
          {isEarlySign
            ? t(`insights.earlySignTitles.${parameter}`)
            : t(`insights.findingTitles.${parameter}`)}
        </AppText>
        {isEarlySign && (
          <Tag icon={Sprout} tone="secondary" label={t('insights.earlySign')} />
        )}
      </Row>
      <AppText isMuted>
        <Trans
          t={t}
          i18nKey="insights.bestRange"
          count={best.brewCount}
          values={{
            range: bestRange,
            rating: formatRating(best.averageRating),
          }}
          components={RICH_TEXT_COMPONENTS}
        />{' '}
        {t('insights.otherBrews', {
          count: rest.brewCount,
          rating: formatRating(rest.averageRating),
        })}
      </AppText>
      <FindingPlot
        finding={finding}
        summary={t('insights.plotSummary', {
          fullRange: formatRange(levels),
          range: bestRange,
        })}
        formatTick={formatShortLevel}
      />
      {grinder !== null && (
        <AppText variant="bodySmall" isMuted align="center">
          {grinder}
        </AppText>
      )}
      {isEarlySign && (
        <AppText variant="bodySmall" isMuted>
          {t('insights.earlySignHint')}
        </AppText>
      )}
    </Card>
  );
}
