import type { BrewEntry } from '../../../../domain/journal/types';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { MethodBadge } from '../../brewing/MethodBadge';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StarRating } from '../../ui/StarRating';
import { BrewStatRow } from '../BrewStatRow';

export function BrewSummaryCard({ entry }: { entry: BrewEntry }) {
  const { getBeanLabel, getMethodLabel, getVerdict } = useBrewLabels();
  return (
    <Card tone="primary" isHero gap="lg">
      <Row gap="md">
        <Stack gap="xs" isExpanded>
          <AppText variant="overline">{getMethodLabel(entry.method)}</AppText>
          <AppText variant="headlineSmall" role="heading">
            {getBeanLabel(entry)}
          </AppText>
          <StarRating rating={entry.rating} size={20} />
          <AppText>{getVerdict(entry.rating)}</AppText>
        </Stack>
        <MethodBadge method={entry.method} />
      </Row>
      <BrewStatRow
        setup={entry}
        fields={['doseG', 'yieldG', 'ratio', 'timeS']}
      />
    </Card>
  );
}
