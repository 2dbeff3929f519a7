import Expand from 'lucide-react-native/icons/expand';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatFriendLink } from '../../../domain/friends/friendQr';
import { useSession } from '../../hooks/auth/useSession';
import { useFriendQr } from '../../hooks/friends/useFriendQr';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MediaBlock } from '../ui/MediaBlock';
import { QrCode } from '../ui/QrCode';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';

const THUMBNAIL_SIZE = 128;
const MAX_FULL_SIZE = 300;

/** The user's friend QR code. A press shows it at the width of the screen. */
export function MyQrCard() {
  const { t } = useTranslation(['friends', 'common']);
  const { width } = useWindowDimensions();
  const getErrorMessage = useErrorMessage();
  const { user } = useSession();
  const { data: friendQr, errorReason, refresh } = useFriendQr();
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (!friendQr) {
    return errorReason ? (
      <Card tone="primary" isHero>
        <AppText variant="overline">{t('qr.title')}</AppText>
        <AppText>{getErrorMessage(errorReason)}</AppText>
        <Button
          size="small"
          icon={RefreshCw}
          label={t('common:retry')}
          onPress={refresh}
        />
      </Card>
    ) : (
      <SkeletonGroup>
        <Skeleton
          height={THUMBNAIL_SIZE + 2 * SPACING.lg}
          radius="extraLarge"
        />
      </SkeletonGroup>
    );
  }

  const qrProps = {
    value: formatFriendLink(friendQr),
    accessibilityLabel: t('qr.label'),
  };

  return (
    <>
      <Card
        tone="primary"
        isHero
        padding="lg"
        onPress={() => setIsEnlarged(true)}
      >
        <MediaBlock
          leading={<QrCode {...qrProps} size={THUMBNAIL_SIZE} />}
          heading={
            <>
              <AppText variant="overline">{t('qr.title')}</AppText>
              {user && (
                <AppText variant="titleLarge">{user.displayName}</AppText>
              )}
            </>
          }
        >
          <AppText isMuted>{t('qr.explanation')}</AppText>
          <Row gap="xs">
            <Icon icon={Expand} size={16} />
            <AppText variant="labelLarge">{t('qr.enlarge')}</AppText>
          </Row>
        </MediaBlock>
      </Card>
      <Sheet
        isOpen={isEnlarged}
        onClose={() => setIsEnlarged(false)}
        title={t('qr.title')}
      >
        <Card tone="primary" isHero>
          <QrCode
            {...qrProps}
            size={Math.min(
              MAX_FULL_SIZE,
              width - 2 * (SCREEN_PADDING + SPACING.xl),
            )}
          />
          {user && (
            <AppText variant="headlineSmall" align="center">
              {user.displayName}
            </AppText>
          )}
          <AppText align="center">{t('qr.explanation')}</AppText>
        </Card>
      </Sheet>
    </>
  );
}
