import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../../domain/events/types';
import { useEventScheduleText } from '../../../hooks/events/useEventScheduleText';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { EventDateTile } from '../../events/EventDateTile';
import { EventPhaseTag } from '../../events/EventPhaseTag';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { MediaBlock } from '../../ui/MediaBlock';
import { Row } from '../../ui/Row';
import { ManagedCard } from '../ManagedCard';
import { EventBanner } from './EventBanner';

interface ManagedEventCardProps {
  event: CoffeeEvent;
  hasBanner: boolean;
  onEdit: () => void;
}

export function ManagedEventCard({
  event,
  hasBanner,
  onEdit,
}: ManagedEventCardProps) {
  const { t } = useTranslation(['business', 'events']);
  const { navigate } = useNavigation();
  const { formatCity } = useFormatters();
  const { summary } = useEventScheduleText(event);
  const { interestedCount } = event;

  return (
    <ManagedCard
      onPress={onEdit}
      banner={hasBanner && <EventBanner kind={event.kind} isCardHeader />}
      footer={
        <>
          <Row isExpanded>
            <Icon icon={Users} size={18} />
            <AppText variant="labelLarge" isMuted={interestedCount === 0}>
              {interestedCount === 0
                ? t('events.noInterest')
                : t('events:interestedCount', { count: interestedCount })}
            </AppText>
          </Row>
          <IconButton
            icon={Eye}
            label={t('publicPage')}
            onPress={() => navigate('Event', { eventId: event.id })}
          />
          <IconButton
            icon={Pencil}
            tone="secondary"
            label={t('events.edit')}
            onPress={onEdit}
          />
        </>
      }
    >
      <MediaBlock
        leading={<EventDateTile event={event} size={64} />}
        heading={
          <>
            <Row isWrapping>
              <AppText variant="overline">
                {t(`events:kinds.${event.kind}`)}
              </AppText>
              <EventPhaseTag event={event} />
            </Row>
            <AppText variant="titleLarge">{event.title}</AppText>
          </>
        }
      >
        <AppText>{summary}</AppText>
        {event.venueId === null && (
          <AppText variant="bodySmall" isMuted>
            {joinDetails(event.locationName, formatCity(event))}
          </AppText>
        )}
      </MediaBlock>
      {event.description !== '' && (
        <AppText isMuted numberOfLines={3}>
          {event.description}
        </AppText>
      )}
    </ManagedCard>
  );
}
