import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import type {
  NotificationKind,
  UserNotification,
} from '../../../domain/notifications/types';
import { useNotificationSubject } from '../../hooks/notifications/useNotificationSubject';
import { createThemedStyles } from '../../theme/createThemedStyles';
import type { Tone } from '../../theme/tones';
import { BeanArtwork } from '../beans/BeanArtwork';
import { Avatar } from '../ui/Avatar';
import { IconTile } from '../ui/IconTile';
import { VenueThumbnail } from '../venues/VenueThumbnail';

const ARTWORK_SIZE = 48;

const TILE_BY_KIND: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> =
  {
    threadReply: { icon: Reply, tone: 'secondary' },
    threadPost: { icon: MessageCircle, tone: 'secondary' },
    wantAlert: { icon: BellRing, tone: 'accent' },
    venueDecision: { icon: MapPin, tone: 'tertiary' },
    claimDecision: { icon: Store, tone: 'tertiary' },
    editDecision: { icon: Pencil, tone: 'tertiary' },
    ownershipRevoked: { icon: Store, tone: 'neutral' },
  };

/** Shows the author, bean or venue with a badge for the kind, or only the kind if none is stored. */
export function NotificationArtwork({
  notification,
}: {
  notification: UserNotification;
}) {
  const styles = useStyles();
  const { bean, venue } = useNotificationSubject(notification);
  const { icon, tone: kindTone } = TILE_BY_KIND[notification.kind];
  const isRejection = 'isAccepted' in notification && !notification.isAccepted;
  const tone = isRejection ? 'neutral' : kindTone;

  function renderSubject() {
    if ('authorId' in notification && !notification.isOwner) {
      return (
        <Avatar
          name={notification.authorName}
          userId={notification.authorId}
          size={ARTWORK_SIZE}
        />
      );
    }
    if (bean) {
      return <BeanArtwork bean={bean} width={ARTWORK_SIZE} />;
    }
    return venue && <VenueThumbnail venue={venue} size={ARTWORK_SIZE} />;
  }

  const subject = renderSubject();
  if (!subject) {
    return <IconTile icon={icon} tone={tone} size={ARTWORK_SIZE} isRound />;
  }
  return (
    <View>
      {subject}
      <View style={styles.badge}>
        <IconTile icon={icon} tone={tone} variant="filled" size={22} isRound />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
