import { useNavigation } from '@react-navigation/native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinField } from '../../components/curation/PinField';
import { PinStep } from '../../components/map/PinStep';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueListingFields } from '../../components/venues/form/VenueListingFields';
import { VenueListItem } from '../../components/venues/VenueListItem';
import { useSuggestVenueForm } from '../../hooks/venues/useSuggestVenueForm';
import type { ScreenProps } from '../../navigation/types';

export function SuggestVenueScreen({ route }: ScreenProps<'SuggestVenue'>) {
  const { t } = useTranslation(['venues', 'app']);
  const navigation = useNavigation();
  const { form, position, setPosition, duplicate, submitForm, sendAction } =
    useSuggestVenueForm();

  if (!position) {
    return (
      <PinStep
        title={t('suggest.title')}
        confirmLabel={t('suggest.confirmPin')}
        initialPosition={route.params?.position}
        onConfirm={setPosition}
      />
    );
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  const duplicateNotice = duplicate && (
    <Card tone="secondary" gap="none">
      <AppText variant="labelLarge" aria-live="polite">
        {t('suggest.duplicateTitle')}
      </AppText>
      <VenueListItem
        venue={duplicate}
        description={duplicate.address}
        onPress={() => navigation.navigate('Venue', { venueId: duplicate.id })}
      />
    </Card>
  );

  return (
    <Screen
      gap="lg"
      header={<ScreenHeader title={t('suggest.title')} />}
      footer={
        <>
          <ErrorBanner
            message={
              hasFieldErrors
                ? t('app:errors.invalidInput')
                : sendAction.errorMessage
            }
          />
          <Button
            label={t('suggest.send')}
            isBusy={sendAction.isRunning}
            onPress={submitForm}
          />
        </>
      }
    >
      <PinField position={position} onChange={setPosition} />
      <AppText isMuted>{t('suggest.intro')}</AppText>
      <FormProvider {...form}>
        <VenueListingFields nameNotice={duplicateNotice} />
      </FormProvider>
    </Screen>
  );
}
