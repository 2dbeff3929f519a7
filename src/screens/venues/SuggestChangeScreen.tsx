import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { venueDetailsSchema } from '../../../domain/venues/schemas';
import { pickVenueChange } from '../../../domain/venues/venueEdits';
import { PinStep } from '../../components/map/PinStep';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueDetailField } from '../../components/venues/form/VenueDetailField';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSuggestChange } from '../../hooks/venues/useSuggestChange';
import { getVenueFormValues } from '../../hooks/venues/venueFormValues';
import type { ScreenProps } from '../../navigation/types';

export function SuggestChangeScreen({ route }: ScreenProps<'SuggestChange'>) {
  const { venue, field } = route.params;
  const { t } = useTranslation('venues');
  const detailField =
    field === 'position' || field === 'isClosed' ? undefined : field;
  const form = useSchemaForm(
    venueDetailsSchema.pick(detailField ? [detailField] : []),
    getVenueFormValues(venue),
  );
  const { suggestChange, isSending, errorMessage } = useSuggestChange(
    venue,
    form.formState.isDirty,
  );

  if (field === 'position') {
    return (
      <PinStep
        title={venue.name}
        confirmLabel={t('suggest.send')}
        initialPosition={venue}
        isBusy={isSending}
        errorMessage={errorMessage}
        onConfirm={value => suggestChange({ field, value })}
      />
    );
  }

  const submitForm = form.handleSubmit(details =>
    suggestChange(
      detailField
        ? pickVenueChange(details, detailField)
        : { field: 'isClosed', value: true },
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} subtitle={venue.name} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('suggest.send')}
            isBusy={isSending}
            onPress={submitForm}
          />
        </>
      }
    >
      {detailField ? (
        <FormProvider {...form}>
          <VenueDetailField name={detailField} />
        </FormProvider>
      ) : (
        <EmptyState
          illustration="business"
          title={t('edit.closedTitle', { name: venue.name })}
          message={t('edit.closedMessage')}
        />
      )}
    </Screen>
  );
}
