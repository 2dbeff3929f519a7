import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BarManager } from '../../components/business/bar/BarManager';
import { VenueGate } from '../../components/business/VenueGate';
import type { ScreenProps } from '../../navigation/types';

export function BarManagerScreen({
  route: { params },
}: ScreenProps<'BarManager'>) {
  const navigation = useNavigation();
  const { t } = useTranslation('business');

  return (
    <VenueGate venueId={params.venueId} access="editor" title={t('bar.title')}>
      {venue => (
        <BarManager
          venue={venue}
          pickedBeanId={params.pickedBeanId}
          onPickBean={pickedBeanId =>
            navigation.dispatch(CommonActions.setParams({ pickedBeanId }))
          }
        />
      )}
    </VenueGate>
  );
}
