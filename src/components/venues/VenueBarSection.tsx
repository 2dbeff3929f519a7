import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  matchesBarFilter,
  type BarFilter,
} from '../../../domain/venues/barFilter';
import type { Venue } from '../../../domain/venues/types';
import { useBarEntries } from '../../hooks/venues/useBarEntries';
import { BarBeanCard } from '../beans/BarBeanCard';
import { ResourceView } from '../shell/ResourceView';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { ReconnectingPill } from '../ui/ReconnectingPill';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { BarFilterSheet } from './BarFilterSheet';

export function VenueBarSection({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['venues', 'common']);
  const navigation = useNavigation();
  const barEntries = useBarEntries(venue.id, venue.barSummary);
  const [filter, setFilter] = useState<BarFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const entries = barEntries.data ?? [];
  const matchingEntries = entries.filter(({ bean }) =>
    matchesBarFilter(bean, filter),
  );
  const filterCount = compact(Object.values(filter)).length;
  const filterAction = {
    label:
      filterCount > 0
        ? t('common:activeFilters', { filterCount })
        : t('bar.filter'),
    onPress: () => setIsFilterOpen(true),
  };
  const isReconnecting =
    barEntries.data !== undefined &&
    barEntries.errorReason !== undefined &&
    barEntries.errorReason !== 'offline';

  function renderEntries() {
    if (entries.length === 0) {
      return (
        <EmptyState
          isCompact
          illustration="beans"
          title={t('bar.emptyTitle')}
          message={t('bar.emptyMessage')}
        />
      );
    }
    if (matchingEntries.length === 0) {
      return (
        <EmptyState
          isCompact
          illustration="search"
          title={t('common:noResults')}
          action={{
            label: t('common:clearFilters'),
            onPress: () => setFilter({}),
          }}
        />
      );
    }
    return (
      <ChipRow>
        <Row align="stretch">
          {matchingEntries.map(({ barItem, bean }) => (
            <BarBeanCard
              key={barItem.id}
              bean={bean}
              method={barItem.method}
              onPress={() => navigation.navigate('Bean', { beanId: bean.id })}
            />
          ))}
        </Row>
      </ChipRow>
    );
  }

  return (
    <Stack>
      <SectionHeader
        title={t('bar.title')}
        action={entries.length > 1 ? filterAction : undefined}
      />
      <ResourceView
        resource={barEntries}
        isCompact
        skeleton={<Skeleton height={148} radius="large" />}
      >
        {renderEntries}
      </ResourceView>
      {isReconnecting && <ReconnectingPill />}
      <BarFilterSheet
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        beans={entries.map(entry => entry.bean)}
        filter={filter}
        onChange={setFilter}
      />
    </Stack>
  );
}
