import type { TasteAnswers } from '../../../domain/matching/types';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { RoastSample } from '../artwork/RoastSample';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { IntensityBars } from './IntensityBars';

export function TasteOverviewCard({ answers }: { answers: TasteAnswers }) {
  const { describeTaste } = useMatchText();
  const { getRoastName } = useBeanLabels();

  return (
    <Card tone="primary" isHero>
      <Row gap="md">
        <Stack gap="xs" isExpanded>
          <AppText variant="overline">{getRoastName(answers.roast)}</AppText>
          <AppText variant="headlineSmall" role="heading">
            {describeTaste(answers)}
          </AppText>
        </Stack>
        <RoastSample roast={answers.roast} size={64} />
      </Row>
      <IntensityBars values={answers} />
    </Card>
  );
}
