import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ClaimObstacle } from '../../../domain/business/claims';
import { useOpenBusiness } from '../../hooks/business/useBusinessVenue';
import { EmptyState } from '../ui/EmptyState';

/** Says why the user cannot file a claim. */
export function ClaimStatus({
  venueId,
  obstacle,
}: {
  venueId: string;
  obstacle: ClaimObstacle;
}) {
  const { t } = useTranslation(['business', 'venues']);
  const navigation = useNavigation();
  const openBusiness = useOpenBusiness();
  const backAction = {
    label: t('publicPage'),
    onPress: () =>
      navigation.dispatch(StackActions.popTo('Venue', { venueId })),
  };

  switch (obstacle) {
    case 'owned':
      return (
        <EmptyState
          illustration="business"
          title={t('claim.owned')}
          message={t('claim.benefit')}
          action={{
            label: t('manageVenue'),
            onPress: () => openBusiness(venueId),
          }}
        />
      );
    case 'pending':
      return (
        <EmptyState
          illustration="envelope"
          title={t('claim.pending')}
          message={t('claim.pendingHint')}
          action={backAction}
        />
      );
    case 'unlisted':
      return (
        <EmptyState
          illustration="map"
          title={t('venues:missing.title')}
          message={t('venues:missing.message')}
          action={backAction}
        />
      );
  }
}
