import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings, User } from '../../../domain/auth/types';
import { useUpdatePreferences } from '../../hooks/auth/useUpdatePreferences';
import { usePermission } from '../../hooks/device/usePermission';
import { useAction } from '../../hooks/useAction';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

const DRINKER_SETTING_NAMES = [
  'threadReplies',
  'wantAlerts',
  'decisions',
] as const;
const OWNER_SETTING_NAMES = [...DRINKER_SETTING_NAMES, 'venuePosts'] as const;

export function NotificationToggles({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'common', 'notifications']);
  const permission = usePermission('notifications');
  const updatePreferences = useUpdatePreferences();
  const update = useAction((changes: Partial<NotificationSettings>) =>
    updatePreferences({
      notificationSettings: { ...user.notificationSettings, ...changes },
    }),
  );
  const settingNames =
    user.role === 'user' ? DRINKER_SETTING_NAMES : OWNER_SETTING_NAMES;

  return (
    <ListGroup title={t('profile.notifications')}>
      {permission.status === 'undetermined' && (
        <ListRow
          icon={Bell}
          title={t('notifications:permission.allow')}
          onPress={permission.request}
        />
      )}
      {permission.status === 'denied' && (
        <ListRow
          icon={BellOff}
          title={t('common:openSettings')}
          subtitle={t('notifications:permission.denied')}
          onPress={permission.openSettings}
        />
      )}
      {settingNames.map(name => (
        <SwitchRow
          key={name}
          title={t(`notifications.${name}`)}
          value={user.notificationSettings[name]}
          onChange={isOn => update.run({ [name]: isOn })}
        />
      ))}
    </ListGroup>
  );
}
