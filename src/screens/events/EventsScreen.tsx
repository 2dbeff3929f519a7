import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EVENT_KINDS, type EventKind } from '../../../domain/events/types';
import { EventListEmptyState } from '../../components/events/EventListEmptyState';
import { EventListItem } from '../../components/events/EventListItem';
import { EventListSkeleton } from '../../components/events/EventListSkeleton';
import { GuestState } from '../../components/shell/GuestState';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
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

/** The first event, which follows the first heading. */
const FEATURED_ROW_INDEX = 1;

export function EventsScreen() {
  const { t } = useTranslation(['events', 'common']);
  const isGuest = useUserId() === null;
  const contentInsets = useScreenContentInsets();
  const [scope, setScope] = useState<EventListScope>('nearMe');
  const [kind, setKind] = useState<EventKind | null>(null);
  const resource = useEventList(scope, kind);
  const { isRefreshing, onRefresh } = usePullToRefresh(resource);

  function renderRow({ item, index }: { item: EventListRow; index: number }) {
    return (
      <View style={styles.row}>
        {item.type === 'heading' ? (
          <SectionHeader title={t(`sections.${item.id}`)} />
        ) : (
          <EventListItem
            summary={item.summary}
            isFeatured={index === FEATURED_ROW_INDEX}
            isInterested={item.isInterested && scope !== 'interested'}
          />
        )}
      </View>
    );
  }

  const emptyState =
    scope === 'interested' && isGuest ? (
      <GuestState
        illustration="events"
        title={t('noInterests.title')}
        message={t('guestMessage')}
      />
    ) : (
      <ResourceView resource={resource} skeleton={<EventListSkeleton />}>
        {() => (
          <EventListEmptyState
            scope={scope}
            hasFilter={kind !== null}
            onClearFilter={() => setKind(null)}
            onShowAll={() => setScope('nearMe')}
          />
        )}
      </ResourceView>
    );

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
        {resource.data && <ReadErrorBanner resource={resource} />}
      </Stack>
      <VirtualList
        key={`${scope}-${kind}`}
        data={resource.data}
        renderItem={renderRow}
        keyExtractor={row => row.id}
        getItemType={row => row.type}
        ListEmptyComponent={emptyState}
        contentContainerStyle={contentInsets}
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.md } });
