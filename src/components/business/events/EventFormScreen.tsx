import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../../domain/events/types';
import { useEventCancellation } from '../../../hooks/business/useEventCancellation';
import type { FormSubmission } from '../../../hooks/forms/useFormSubmission';
import { FormScreen } from '../../forms/FormScreen';
import { Button } from '../../ui/Button';

interface EventFormScreenProps {
  /** Undefined for a new event. */
  event: CoffeeEvent | undefined;
  newEventTitle: string;
  submission: FormSubmission;
  cancelEvent: (event: CoffeeEvent) => Promise<void>;
  children: ReactNode;
}

export function EventFormScreen({
  event,
  newEventTitle,
  submission,
  cancelEvent,
  children,
}: EventFormScreenProps) {
  const { t } = useTranslation('business');
  const cancelAction = useEventCancellation(
    async () => event && cancelEvent(event),
    submission,
  );

  return (
    <FormScreen
      title={event ? t('events.edit') : newEventTitle}
      submitLabel={
        event?.status === 'cancelled' ? t('events.publishAgain') : undefined
      }
      submission={submission}
    >
      {children}
      {event?.status === 'scheduled' && (
        <Button
          variant="text"
          tone="error"
          icon={CalendarX}
          label={t('events.cancel')}
          isBusy={cancelAction.isRunning}
          onPress={cancelAction.run}
        />
      )}
    </FormScreen>
  );
}
