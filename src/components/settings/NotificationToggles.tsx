import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings, User } from '../../../domain/auth/types';
import { useUpdatePreferences } from '../../hooks/auth/useUpdatePreferences';
import { useAction } from '../../hooks/useAction';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { MENU_TILE_SIZE } from '../ui/MenuRow';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';

const DRINKER_TOGGLES = [
  { name: 'threadReplies', icon: Reply, tone: 'secondary' },
  { name: 'wantAlerts', icon: BellRing, tone: 'accent' },
  { name: 'decisions', icon: MapPin, tone: 'tertiary' },
] as const;
const OWNER_TOGGLES = [
  ...DRINKER_TOGGLES,
  { name: 'venuePosts', icon: MessageCircle, tone: 'primary' },
] as const;

export function NotificationToggles({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const isCompactWidth = useIsCompactWidth();
  const updatePreferences = useUpdatePreferences();
  const update = useAction((changes: Partial<NotificationSettings>) =>
    updatePreferences({
      notificationSettings: { ...user.notificationSettings, ...changes },
    }),
  );
  const toggles = user.role === 'user' ? DRINKER_TOGGLES : OWNER_TOGGLES;

  return (
    <Stack>
      <ListGroup title={t('profile.notifications')}>
        {toggles.map(({ name, icon, tone }) => (
          <SwitchRow
            key={name}
            leading={
              !isCompactWidth && (
                <IconTile icon={icon} tone={tone} size={MENU_TILE_SIZE} />
              )
            }
            title={t(`notifications.${name}`)}
            value={user.notificationSettings[name]}
            onChange={isOn => update.run({ [name]: isOn })}
          />
        ))}
      </ListGroup>
      <NotificationPermissionBanner />
    </Stack>
  );
}
