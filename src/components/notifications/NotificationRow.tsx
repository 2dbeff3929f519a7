import { useLinkTo } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type {
  NotificationKind,
  UserNotification,
} from '../../../domain/notifications/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { NotificationListItem } from '../../hooks/notifications/useNotificationList';
import { describeNotification } from '../../i18n/describeNotification';
import { getNotificationPath } from '../../navigation/getNotificationPath';
import type { Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ColorDot } from '../ui/ColorDot';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';

const PICTURE_SIZE = 44;

const TILE_BY_KIND: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> =
  {
    threadReply: { icon: BadgeCheck, tone: 'secondary' },
    threadPost: { icon: BadgeCheck, tone: 'secondary' },
    wantAlert: { icon: BellRing, tone: 'accent' },
    venueDecision: { icon: MapPin, tone: 'tertiary' },
    claimDecision: { icon: Store, tone: 'tertiary' },
    editDecision: { icon: Pencil, tone: 'tertiary' },
    ownershipRevoked: { icon: Store, tone: 'neutral' },
  };

function renderArtwork(notification: UserNotification) {
  if ('authorId' in notification && !notification.isOwner) {
    return (
      <Avatar
        name={notification.authorName}
        userId={notification.authorId}
        size={PICTURE_SIZE}
      />
    );
  }
  const { icon, tone } = TILE_BY_KIND[notification.kind];
  const isRejection = 'isAccepted' in notification && !notification.isAccepted;
  return (
    <IconTile
      icon={icon}
      tone={isRejection ? 'neutral' : tone}
      size={PICTURE_SIZE}
      isRound
    />
  );
}

export function NotificationRow({
  notification,
  section,
  isFirstInSection,
}: NotificationListItem) {
  const { t } = useTranslation('notifications');
  const { colors } = useAppTheme();
  const { formatRelativeTime } = useFormatters();
  const linkTo = useLinkTo();
  const { title, body } = describeNotification(notification, t);

  return (
    <Stack gap="sm">
      {isFirstInSection && <SectionHeader title={t(section)} />}
      <Card onPress={() => linkTo(`/${getNotificationPath(notification)}`)}>
        <Row gap="md" align="flex-start">
          {renderArtwork(notification)}
          <Stack gap="xs" isExpanded>
            <AppText variant="labelLarge">{title}</AppText>
            <AppText>{body}</AppText>
            <Row>
              {section === 'new' && <ColorDot color={colors.accent} />}
              <AppText variant="bodySmall" isMuted>
                {formatRelativeTime(notification.createdAt)}
              </AppText>
            </Row>
          </Stack>
        </Row>
      </Card>
    </Stack>
  );
}
