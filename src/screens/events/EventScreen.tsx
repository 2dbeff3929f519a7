import { StackActions, useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { isEventActive } from '../../../domain/events/eventSchedule';
import { EventDetailsSection } from '../../components/events/EventDetailsSection';
import { EventHero } from '../../components/events/EventHero';
import { EventInterestButton } from '../../components/events/EventInterestButton';
import { EventSkeleton } from '../../components/events/EventSkeleton';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useLiveEvent } from '../../hooks/events/useEvent';
import { useNow } from '../../hooks/time/useNow';
import type { ScreenProps } from '../../navigation/types';

export function EventScreen({ route }: ScreenProps<'Event'>) {
  const { t } = useTranslation(['events', 'venues']);
  const navigation = useNavigation();
  const now = useNow();
  const { openDirections } = useExternalLinks();
  const resource = useLiveEvent(route.params.eventId);
  const event = resource.data;
  const isLoading = event === undefined && !resource.errorReason;

  return (
    <Screen
      gap="lg"
      header={
        <ScreenHeader
          title={event?.title}
          actions={
            event && (
              <IconButton
                icon={Navigation}
                label={t('venues:directions')}
                onPress={() => openDirections(event)}
              />
            )
          }
        />
      }
      hero={(event || isLoading) && <EventHero kind={event?.kind} />}
      footer={
        event &&
        isEventActive(event, now) && <EventInterestButton event={event} />
      }
    >
      <ResourceView resource={resource} skeleton={<EventSkeleton />}>
        {() =>
          event ? (
            <>
              <OfflineBanner />
              <EventDetailsSection event={event} />
            </>
          ) : (
            <EmptyState
              illustration="events"
              title={t('missingTitle')}
              action={{
                label: t('allEvents'),
                onPress: () =>
                  navigation.dispatch(StackActions.popTo('Events')),
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
