import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listChangedFields } from '../../../../domain/journal/entryChanges';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';

const MISSING_VALUE = '–';

interface BrewChangesCardProps {
  entry: BrewEntry;
  previousEntry: BrewEntry;
}

export function BrewChangesCard({
  entry,
  previousEntry,
}: BrewChangesCardProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatLocalDate } = useFormatters();
  const { formatField, getFieldLabel } = useBrewLabels();
  const ratingChange = entry.rating - previousEntry.rating;
  const changes = listChangedFields(previousEntry, entry).map(field => ({
    field: getFieldLabel(field, entry.method),
    previousValue: formatField(previousEntry, field) ?? MISSING_VALUE,
    value: formatField(entry, field) ?? MISSING_VALUE,
  }));

  return (
    <Card>
      <Stack gap="xs">
        <AppText variant="titleLarge" role="heading">
          {t('detail.changesTitle')}
        </AppText>
        <Row justify="space-between" isWrapping>
          <AppText isMuted>
            {formatLocalDate(previousEntry.localDate, { weekday: 'long' })}
          </AppText>
          {ratingChange > 0 && (
            <Tag
              icon={TrendingUp}
              tone="tertiary"
              label={t('detail.starsGained', { count: ratingChange })}
            />
          )}
          {ratingChange < 0 && (
            <Tag
              icon={TrendingDown}
              tone="accent"
              label={t('detail.starsLost', { count: -ratingChange })}
            />
          )}
        </Row>
      </Stack>
      {changes.map(change => (
        <Row
          key={change.field}
          justify="space-between"
          isWrapping
          accessible
          aria-label={t('detail.change', change)}
        >
          <AppText variant="labelLarge">{change.field}</AppText>
          <Row style={styles.values}>
            <AppText isMuted>{change.previousValue}</AppText>
            <Icon icon={ArrowRight} size={14} isMuted />
            <AppText variant="labelLarge">{change.value}</AppText>
          </Row>
        </Row>
      ))}
      {changes.length === 0 && <AppText>{t('detail.noChanges')}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({ values: { flexShrink: 1 } });
