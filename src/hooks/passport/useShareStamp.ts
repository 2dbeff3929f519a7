import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { Stamp } from '../../../domain/passport/types';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../i18n/useFormatters';
import { useAction } from '../useAction';

/** Shares an image of the `StampShareCard` that holds `cardRef`. */
export function useShareStamp() {
  const { t } = useTranslation('passport');
  const { formatCity } = useFormatters();
  const { viewCapture, share } = useServices();
  const cardRef = useRef<View>(null);

  const sharing = useAction(async (stamp: Stamp) =>
    share.shareImage({
      uri: await viewCapture.captureView(cardRef),
      message: t('share.message', { city: formatCity(stamp) }),
    }),
  );

  return { cardRef, shareStamp: sharing.run, isSharing: sharing.isRunning };
}
