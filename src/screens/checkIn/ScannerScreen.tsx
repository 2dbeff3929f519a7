import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { QrScanner } from '../../components/checkIn/QrScanner';
import { useVenueScanner } from '../../hooks/checkIn/useVenueScanner';
import type { ScreenProps } from '../../navigation/types';

export function ScannerScreen({ route }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation('checkIn');
  const { hasInvalidCode, handleScan, openRating } = useVenueScanner(
    route.params?.venueId,
  );

  return (
    <QrScanner
      title={t('checkIn')}
      hint={t('scanner.hint')}
      errorMessage={
        hasInvalidCode ? t('failures.invalidCode.title') : undefined
      }
      onScan={handleScan}
      fallbackAction={{
        label: t('rateInstead'),
        icon: Star,
        onPress: openRating,
      }}
    />
  );
}
