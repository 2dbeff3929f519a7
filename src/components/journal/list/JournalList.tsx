import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addLocalDays } from '../../../../domain/shared/localDate';
import { usePullToRefresh } from '../../../hooks/data/usePullToRefresh';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { Journal } from '../../../hooks/journal/useJournal';
import {
  useJournalFilters,
  type InitialJournalFilters,
  type JournalRow,
} from '../../../hooks/journal/useJournalFilters';
import { useToday } from '../../../hooks/time/useToday';
import { SPACING } from '../../../theme/metrics';
import { ReadErrorBanner } from '../../shell/ReadErrorBanner';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { PullToRefresh } from '../../ui/PullToRefresh';
import { useScreenContentInsets } from '../../ui/useScreenContentInsets';
import { VirtualList } from '../../ui/VirtualList';
import { BrewEntryListItem } from './BrewEntryListItem';
import { JournalFilterBar } from './JournalFilterBar';

interface JournalListProps {
  journal: Journal;
  initialFilters?: InitialJournalFilters;
}

export function JournalList({
  journal: { entries, resource },
  initialFilters,
}: JournalListProps) {
  const { t } = useTranslation(['journal', 'common']);
  const { formatLocalDate } = useFormatters();
  const today = useToday();
  const contentInsets = useScreenContentInsets({ hasFooter: true });
  const { isRefreshing, onRefresh } = usePullToRefresh(resource);
  const { filters, rows, updateFilters, clearFilters } = useJournalFilters(
    entries,
    initialFilters,
  );
  const relativeDayLabels = {
    [today]: t('list.today'),
    [addLocalDays(today, -1)]: t('list.yesterday'),
  };

  function renderRow({ item }: { item: JournalRow }) {
    return typeof item === 'string' ? (
      <AppText variant="overline" role="heading" style={styles.dayHeading}>
        {relativeDayLabels[item] ?? formatLocalDate(item, { weekday: 'long' })}
      </AppText>
    ) : (
      <View style={styles.entry}>
        <BrewEntryListItem entry={item} />
      </View>
    );
  }

  return (
    <>
      <JournalFilterBar
        entries={entries}
        filters={filters}
        onChange={updateFilters}
      />
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentInsets}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        ListHeaderComponent={<ReadErrorBanner resource={resource} />}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('common:noResults')}
            message={t('list.noResults')}
            secondaryAction={{
              label: t('common:clearFilters'),
              onPress: clearFilters,
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  entry: { paddingBottom: SPACING.sm },
});
