import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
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
  const { form, duplicate, submitForm, sendAction } = useSuggestVenueForm();
  const [isPlacingPin, setIsPlacingPin] = useState(true);

  if (isPlacingPin) {
    return (
      <PinStep
        title={t('suggest.title')}
        confirmLabel={t('suggest.confirmPin')}
        initialPosition={form.getValues('position') ?? route.params?.position}
        onConfirm={position => {
          form.setValue('position', position);
          setIsPlacingPin(false);
        }}
      />
    );
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <Screen
      gap="lg"
      header={
        <ScreenHeader
          title={t('suggest.title')}
          onBack={() => setIsPlacingPin(true)}
        />
      }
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
      <AppText variant="bodyLarge" isMuted>
        {t('suggest.intro')}
      </AppText>
      <FormProvider {...form}>
        <VenueListingFields
          nameNotice={
            duplicate && (
              <Card tone="secondary" gap="none">
                <AppText variant="labelLarge" aria-live="polite">
                  {t('suggest.duplicateTitle')}
                </AppText>
                <VenueListItem
                  venue={duplicate}
                  description={duplicate.address}
                  onPress={() =>
                    navigation.navigate('Venue', { venueId: duplicate.id })
                  }
                />
              </Card>
            )
          }
        />
      </FormProvider>
    </Screen>
  );
}
