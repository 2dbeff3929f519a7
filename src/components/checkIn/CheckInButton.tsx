import { useNavigation } from '@react-navigation/native';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHECK_IN_RADIUS_METERS } from '../../../domain/checkIn/checkInRules';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';

export function CheckInButton({ venue }: { venue: Venue }) {
  const { t } = useTranslation('checkIn');
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={t('checkIn')}
        icon={ScanLine}
        isExpanded
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('checkIn')}
        actions={[
          {
            label: t('scanCode'),
            subtitle: t('scanCodeHint'),
            icon: QrCode,
            onPress: () =>
              navigation.navigate('Scanner', { venueId: venue.id }),
          },
          {
            label: t('rateVisit'),
            subtitle: t('rateVisitHint', {
              distance: formatDistance(CHECK_IN_RADIUS_METERS),
            }),
            icon: Star,
            onPress: () =>
              navigation.navigate('RateVisit', { venueId: venue.id }),
          },
        ]}
      />
    </>
  );
}
