import { useTranslation } from 'react-i18next';
import { RateVisitForm } from '../../components/checkIn/RateVisitForm';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { SkeletonGroup } from '../../components/ui/SkeletonGroup';
import { useCheckInFailure } from '../../hooks/checkIn/useCheckInFailure';
import { useVenue } from '../../hooks/venues/useVenue';
import type { ScreenProps } from '../../navigation/types';

export function RateVisitScreen({ route }: ScreenProps<'RateVisit'>) {
  const { t } = useTranslation('checkIn');
  const { venueId, visitId } = route.params;
  const { data: venue, errorReason, refresh } = useVenue(venueId);
  const describeFailure = useCheckInFailure(venueId, refresh);

  if (venue?.status === 'vetted') {
    return (
      <RateVisitForm key={visitId ?? venueId} venue={venue} visitId={visitId} />
    );
  }
  const failureReason = venue === undefined ? errorReason : 'venueNotVetted';
  return (
    <Screen
      header={<ScreenHeader title={t('rateVisit')} navigationIcon="close" />}
    >
      {failureReason ? (
        <EmptyState {...describeFailure(failureReason)} />
      ) : (
        <SkeletonGroup gap="xl">
          <Skeleton height={140} radius="extraLarge" />
          <Skeleton height={40} radius="full" />
          <Skeleton height={110} radius="large" />
          <Skeleton height={110} radius="large" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
