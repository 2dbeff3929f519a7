import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { formatFriendLink } from '../../../domain/friends/friendQr';
import { ErrorBanner } from '../../components/shell/ErrorBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useScanFriendQr } from '../../hooks/friends/useScanFriendQr';
import type { ScreenProps } from '../../navigation/types';

/** Opens for a QR code read by the system camera. Opening a link alone must not count as a scan. */
export function FriendLinkScreen({ route }: ScreenProps<'FriendLink'>) {
  const { t } = useTranslation('friends');
  const { submitPayload, isSubmitting, errorMessage } = useScanFriendQr();

  return (
    <Screen
      header={<ScreenHeader navigationIcon="close" />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            label={t('code.submit')}
            icon={UserPlus}
            isBusy={isSubmitting}
            onPress={() => submitPayload(formatFriendLink(route.params))}
          />
        </>
      }
    >
      <EmptyState
        illustration="friends"
        title={t('link.title')}
        message={t('link.message')}
      />
    </Screen>
  );
}
