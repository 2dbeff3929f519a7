import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVENT_KINDS, type CoffeeEvent } from '../../../../domain/events/types';
import type { Venue } from '../../../../domain/venues/types';
import { useEventEditor } from '../../../hooks/business/useEventEditor';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { EventBanner } from './EventBanner';
import { EventFields } from './EventFields';
import { EventFormScreen } from './EventFormScreen';

export function VenueEventForm({
  venue,
  event,
}: {
  venue: Venue;
  event: CoffeeEvent | undefined;
}) {
  const { t } = useTranslation(['business', 'events', 'venues']);
  const { formatCity } = useFormatters();
  const { form, submission, cancelEvent } = useEventEditor(venue, event);
  const { field: kind } = useController({
    control: form.control,
    name: 'kind',
  });

  return (
    <EventFormScreen
      event={event}
      newEventTitle={t('events.add')}
      submission={submission}
      cancelEvent={cancelEvent}
    >
      <EventBanner kind={kind.value} />
      <SegmentedControl
        accessibilityLabel={t('venues:fields.kind')}
        options={EVENT_KINDS.map(value => ({
          value,
          label: t(`events:kinds.${value}`),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormProvider {...form}>
        <EventFields
          city={{ name: formatCity(venue), timeZone: venue.timeZone }}
        />
      </FormProvider>
    </EventFormScreen>
  );
}
