import { useTranslation } from 'react-i18next';
import { formatFriendLink } from '../../../domain/friends/friendQr';
import { useSession } from '../../hooks/auth/useSession';
import { useFriendQr } from '../../hooks/friends/useFriendQr';
import { ResourceView } from '../shell/ResourceView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { QrCode } from '../ui/QrCode';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';

const QR_SIZE = 196;

export function MyQrCard() {
  const { t } = useTranslation('friends');
  const { user } = useSession();
  const resource = useFriendQr();

  return (
    <Card tone="primary" isHero>
      <Stack align="center">
        <Stack gap="none" align="center">
          <AppText variant="overline">{t('qr.title')}</AppText>
          <AppText variant="headlineSmall" align="center">
            {user?.displayName}
          </AppText>
        </Stack>
        <ResourceView
          resource={resource}
          skeleton={
            <Skeleton width={QR_SIZE} height={QR_SIZE} radius="large" />
          }
          isCompact
        >
          {friendQr => (
            <QrCode
              value={formatFriendLink(friendQr)}
              size={QR_SIZE}
              accessibilityLabel={t('qr.label')}
            />
          )}
        </ResourceView>
        <AppText align="center">{t('qr.explanation')}</AppText>
      </Stack>
    </Card>
  );
}
