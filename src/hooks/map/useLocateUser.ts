import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NEIGHBORHOOD_SPAN_METERS,
  createViewport,
} from '../../../domain/map/viewport';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAppSelector } from '../../store/hooks';
import { selectLastCity } from '../../store/map/mapSlice';
import { AppError } from '../../utils/errors';
import { usePermission } from '../device/usePermission';
import { usePosition } from '../device/usePosition';
import { useFormatters } from '../i18n/useFormatters';
import { useAction } from '../useAction';
import type { MapCamera } from './useMapCamera';

/** Centres the map on the user, and explains what happens without the permission. */
export function useLocateUser(
  { showViewport }: MapCamera,
  onDenied: () => void,
) {
  const { t } = useTranslation(['map', 'common']);
  const { formatCity } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const isFocused = useIsFocused();
  const permission = usePermission('location');
  const { requestPosition } = usePosition();
  const lastCity = useAppSelector(selectLastCity);

  const explainLastCity = useEffectEvent(() => {
    if (lastCity && isFocused) {
      showSnackbar({
        message: t('location.showingCity', { city: formatCity(lastCity) }),
        action: {
          label: t('common:openSettings'),
          onPress: permission.openSettings,
        },
      });
    }
  });

  useEffect(() => {
    if (permission.status === 'denied') {
      explainLastCity();
    }
  }, [permission.status]);

  return useAction(async () => {
    if ((await permission.request()) !== 'granted') {
      onDenied();
      return;
    }
    const position = await requestPosition();
    if (!position) {
      throw new AppError('mapPositionUnavailable');
    }
    showViewport(createViewport(position, NEIGHBORHOOD_SPAN_METERS));
  });
}
