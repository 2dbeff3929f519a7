import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../domain/events/types';
import { useEventScheduleText } from '../../hooks/events/useEventScheduleText';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { EventDateTile } from './EventDateTile';
import { EventLocationRow } from './EventLocationRow';
import { EventPhaseTag } from './EventPhaseTag';

export function EventDetailsSection({ event }: { event: CoffeeEvent }) {
  const { t } = useTranslation(['events', 'venues']);
  const { formatCity } = useFormatters();
  const { dates, times } = useEventScheduleText(event);

  return (
    <>
      <Stack gap="sm">
        <Row isWrapping>
          <AppText variant="overline">{t(`kinds.${event.kind}`)}</AppText>
          <EventPhaseTag event={event} />
        </Row>
        <AppText variant="headlineLarge" role="heading">
          {event.title}
        </AppText>
        {event.interestedCount > 0 && (
          <Row>
            <Icon icon={Users} size={18} isMuted />
            <AppText isMuted>
              {t('interestedCount', { count: event.interestedCount })}
            </AppText>
          </Row>
        )}
      </Stack>
      <ListGroup>
        <ListRow
          leading={<EventDateTile event={event} size={52} />}
          title={dates}
          subtitle={`${times}\n${t('venues:hours.localTime', { city: formatCity(event) })}`}
        />
        <EventLocationRow event={event} />
      </ListGroup>
      {event.description !== '' && (
        <Stack gap="sm">
          <SectionHeader title={t('about')} />
          <AppText variant="bodyLarge" selectable>
            {event.description}
          </AppText>
        </Stack>
      )}
    </>
  );
}
