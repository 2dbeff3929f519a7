import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { venueDetailsSchema } from '../../../domain/venues/schemas';
import { pickVenueChange } from '../../../domain/venues/venueEdits';
import { PinStep } from '../../components/map/PinStep';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { EditRewardNote } from '../../components/venues/EditRewardNote';
import { VenueDetailField } from '../../components/venues/form/VenueDetailField';
import { ListedValueCard } from '../../components/venues/ListedValueCard';
import { VenueStorefrontCard } from '../../components/venues/VenueStorefrontCard';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useSuggestChange } from '../../hooks/venues/useSuggestChange';
import { getVenueFormValues } from '../../hooks/venues/venueFormValues';
import type { ScreenProps } from '../../navigation/types';

const CLOSED_STOREFRONT_HEIGHT = 220;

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
      gap="lg"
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
          <ListedValueCard venue={venue} field={detailField} />
          <VenueDetailField name={detailField} />
          <EditRewardNote />
        </FormProvider>
      ) : (
        <VenueStorefrontCard
          venue={venue}
          storefrontHeight={CLOSED_STOREFRONT_HEIGHT}
        >
          <AppText variant="headlineSmall" role="heading">
            {t('edit.closedTitle', { name: venue.name })}
          </AppText>
          <AppText variant="bodyLarge" isMuted>
            {t('edit.closedMessage')}
          </AppText>
        </VenueStorefrontCard>
      )}
    </Screen>
  );
}
