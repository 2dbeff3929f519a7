import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EVENT_KINDS, type EventKind } from '../../../domain/events/types';
import { EventListItem } from '../../components/events/EventListItem';
import { GuestState } from '../../components/shell/GuestState';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Stack } from '../../components/ui/Stack';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { useUserId } from '../../hooks/auth/useUserId';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import {
  useEventList,
  type EventListRow,
  type EventListScope,
} from '../../hooks/events/useEventList';
import { SPACING } from '../../theme/metrics';

function renderRow({ item }: { item: EventListRow }) {
  return (
    <View style={styles.row}>
      {typeof item === 'string' ? (
        <SectionTitle name={item} />
      ) : (
        <EventListItem summary={item} />
      )}
    </View>
  );
}

function SectionTitle({ name }: { name: Extract<EventListRow, string> }) {
  const { t } = useTranslation('events');
  return <SectionHeader title={t(`sections.${name}`)} />;
}

export function EventsScreen() {
  const { t } = useTranslation(['events', 'common']);
  const isGuest = useUserId() === null;
  const contentInsets = useScreenContentInsets();
  const [scope, setScope] = useState<EventListScope>('nearMe');
  const [kind, setKind] = useState<EventKind | null>(null);
  const resource = useEventList(scope, kind);
  const { isRefreshing, onRefresh } = usePullToRefresh(resource);

  function renderEmptyState() {
    if (kind) {
      return (
        <EmptyState
          illustration="search"
          title={t('common:noResults')}
          action={{
            label: t('common:clearFilters'),
            onPress: () => setKind(null),
          }}
        />
      );
    }
    if (scope === 'interested') {
      return (
        <EmptyState
          illustration="events"
          title={t('noInterests.title')}
          message={t('noInterests.message')}
          action={{ label: t('allEvents'), onPress: () => setScope('nearMe') }}
        />
      );
    }
    return (
      <EmptyState
        illustration="events"
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }

  return (
    <Screen layout="list" header={<ScreenHeader title={t('title')} />}>
      <Stack hasGutter>
        <SegmentedControl
          value={scope}
          onChange={setScope}
          options={[
            { value: 'nearMe', label: t('nearMe'), icon: MapPin },
            { value: 'interested', label: t('interested'), icon: Star },
          ]}
        />
        <ChipRow>
          <Chip
            label={t('common:all')}
            isSelected={kind === null}
            onPress={() => setKind(null)}
          />
          {EVENT_KINDS.map(option => (
            <Chip
              key={option}
              label={t(`kindFilters.${option}`)}
              isSelected={kind === option}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
        <OfflineBanner />
      </Stack>
      {scope === 'interested' && isGuest ? (
        <GuestState
          illustration="events"
          title={t('noInterests.title')}
          message={t('guestMessage')}
        />
      ) : (
        <ResourceView resource={resource} skeleton={<ListSkeleton hasGutter />}>
          {rows => (
            <VirtualList
              key={`${scope}-${kind}`}
              data={rows}
              renderItem={renderRow}
              keyExtractor={row => (typeof row === 'string' ? row : row.id)}
              getItemType={row => typeof row}
              ListEmptyComponent={renderEmptyState()}
              contentContainerStyle={contentInsets}
              refreshControl={
                <PullToRefresh
                  refreshing={isRefreshing}
                  onRefresh={onRefresh}
                />
              }
            />
          )}
        </ResourceView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
