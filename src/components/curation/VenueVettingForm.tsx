import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useVenueVetting } from '../../hooks/curation/useVenueVetting';
import { joinDetails } from '../../utils/joinDetails';
import { FormScreen } from '../forms/FormScreen';
import { Banner } from '../ui/Banner';
import { VenueListingFields } from '../venues/form/VenueListingFields';
import { PinField } from './PinField';
import { ReasonButton } from './ReasonButton';
import { VenueContactLinks } from './VenueContactLinks';

export function VenueVettingForm({ venue }: { venue: Venue }) {
  const { t } = useTranslation(['curation', 'venues', 'app']);
  const { navigate } = useNavigation();
  const {
    form,
    submission,
    position,
    duplicate,
    isListed,
    canReject,
    rejectVenue,
  } = useVenueVetting(venue);

  return (
    <FormScreen
      title={venue.name}
      subtitle={t(`venues:suggestions.statuses.${venue.status}`)}
      submission={submission}
      submitLabel={isListed ? undefined : t('venues.vet')}
      secondaryButton={
        canReject && (
          <ReasonButton
            size="large"
            label={t('reject')}
            subject={venue.name}
            isDisabled={submission.isSaving}
            onSubmit={rejectVenue}
          />
        )
      }
    >
      <PinField
        position={position}
        onChange={value =>
          form.setValue('position', value, { shouldDirty: true })
        }
      />
      {duplicate && (
        <Banner
          tone="secondary"
          icon={Copy}
          title={t('venues:suggest.duplicateTitle')}
          message={joinDetails(duplicate.name, duplicate.address)}
          action={{
            label: t('app:refusedWrites.view'),
            onPress: () => navigate('Venue', { venueId: duplicate.id }),
          }}
        />
      )}
      {!isListed && <VenueContactLinks venue={venue} />}
      <FormProvider {...form}>
        <VenueListingFields />
      </FormProvider>
    </FormScreen>
  );
}
