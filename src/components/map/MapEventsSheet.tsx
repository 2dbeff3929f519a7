import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MapEvents } from '../../../domain/events/selectEvents';
import { useEventSummaries } from '../../hooks/events/useEventSummaries';
import { EventListItem } from '../events/EventListItem';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ResourceView } from '../shell/ResourceView';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Sheet } from '../ui/Sheet';

/** Each row reads a document. */
const MAX_ROW_COUNT = 20;

interface MapEventsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  mapEvents: MapEvents;
}

export function MapEventsSheet({
  isOpen,
  onClose,
  mapEvents,
}: MapEventsSheetProps) {
  const { t } = useTranslation(['map', 'events']);
  const navigation = useNavigation();
  const summaries = useEventSummaries();

  function openEvents(): void {
    onClose();
    navigation.navigate('Events');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      gap="sm"
      title={t(mapEvents.isInViewport ? 'eventsHere' : 'nearestEvents')}
      footer={
        <Button
          variant="tonal"
          label={t('events:allEvents')}
          onPress={openEvents}
        />
      }
    >
      {summaries.data && <ReadErrorBanner resource={summaries} />}
      {mapEvents.events.slice(0, MAX_ROW_COUNT).map(summary => (
        <EventListItem key={summary.id} summary={summary} />
      ))}
      {mapEvents.events.length === 0 && (
        <ResourceView
          resource={summaries}
          skeleton={<ListSkeleton rowCount={3} />}
          isCompact
        >
          {() => (
            <EmptyState
              isCompact
              illustration="events"
              title={t('events:empty.title')}
              message={t('events:empty.message')}
            />
          )}
        </ResourceView>
      )}
    </Sheet>
  );
}
