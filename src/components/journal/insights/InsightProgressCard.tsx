import { useTranslation } from 'react-i18next';
import { MIN_BREW_COUNT_FOR_INSIGHTS } from '../../../../domain/journal/computeBrewInsights';
import { StateIllustration } from '../../artwork/StateIllustration';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { StepProgress } from '../../ui/StepProgress';
import { TitleBlock } from '../../ui/TitleBlock';

/** Says how many brews are missing or, with none missing, that no pattern stands out. */
export function InsightProgressCard({
  missingBrewCount,
}: {
  missingBrewCount: number;
}) {
  const { t } = useTranslation('journal');
  const isIncomplete = missingBrewCount > 0;
  return (
    <Card>
      <Row gap="md">
        <StateIllustration name="insights" size={72} />
        <TitleBlock
          title={
            isIncomplete
              ? t('insights.missingTitle', { count: missingBrewCount })
              : t('insights.noPatternTitle')
          }
          subtitle={
            isIncomplete
              ? t('insights.missingMessage')
              : t('insights.noPatternMessage')
          }
          subtitleVariant="bodyMedium"
        />
      </Row>
      {isIncomplete && (
        <StepProgress
          stepIndex={MIN_BREW_COUNT_FOR_INSIGHTS - missingBrewCount - 1}
          stepCount={MIN_BREW_COUNT_FOR_INSIGHTS}
          color="tertiary"
        />
      )}
    </Card>
  );
}
