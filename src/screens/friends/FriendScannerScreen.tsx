import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QrScanner } from '../../components/checkIn/QrScanner';
import { RedeemCodeSheet } from '../../components/friends/RedeemCodeSheet';
import { useScanFriendQr } from '../../hooks/friends/useScanFriendQr';

export function FriendScannerScreen() {
  const { t } = useTranslation(['friends', 'common']);
  const navigation = useNavigation();
  const { submitPayload, retrySubmission, isSubmitting, errorMessage } =
    useScanFriendQr();
  const [isEntryOpen, setIsEntryOpen] = useState(false);

  // Pausing during a submission would scan a refused code again as soon as the pause ended.
  return (
    <>
      <QrScanner
        title={t('scan')}
        hint={t(isSubmitting ? 'checkingQr' : 'scanHint')}
        errorMessage={errorMessage}
        isPaused={isEntryOpen}
        onScan={submitPayload}
        fallbackAction={
          retrySubmission
            ? { label: t('common:retry'), onPress: retrySubmission }
            : { label: t('code.enter'), onPress: () => setIsEntryOpen(true) }
        }
      />
      <RedeemCodeSheet
        isOpen={isEntryOpen}
        onClose={() => setIsEntryOpen(false)}
        onRedeemed={navigation.goBack}
      />
    </>
  );
}
