import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { useJournalNavigation } from '../../../hooks/journal/useJournalNavigation';
import type { JournalEntry } from '../../../store/journal/brewEntries';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { PendingMark } from '../../ui/PendingMark';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { StarRating } from '../../ui/StarRating';

function BrewEntryListItemView({ entry }: { entry: JournalEntry }) {
  const { openEntry } = useJournalNavigation();
  const { getBeanLabel, describeSetup, formatBrewTime } = useBrewLabels();
  return (
    <Card padding="md" gap="sm" onPress={() => openEntry(entry)}>
      <Row gap="md">
        <BrewMethodTile method={entry.method} size={56} />
        <Stack gap="xxs" isExpanded>
          <Row justify="space-between" align="baseline">
            <AppText variant="titleMedium" numberOfLines={2}>
              {getBeanLabel(entry)}
            </AppText>
            <AppText variant="bodySmall" isMuted style={styles.time}>
              {formatBrewTime(entry)}
            </AppText>
          </Row>
          <AppText variant="bodySmall" isMuted>
            {describeSetup(entry)}
          </AppText>
          <StarRating rating={entry.rating} size={14} />
        </Stack>
      </Row>
      {entry.notes !== '' && <AppText numberOfLines={2}>{entry.notes}</AppText>}
      {entry.isPending && <PendingMark />}
    </Card>
  );
}

export const BrewEntryListItem = memo(BrewEntryListItemView);

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
