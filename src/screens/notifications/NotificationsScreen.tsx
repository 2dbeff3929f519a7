import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { GuestState } from '../../components/shell/GuestState';
import { ResourceList } from '../../components/shell/ResourceList';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useUserId } from '../../hooks/auth/useUserId';
import { useNotificationList } from '../../hooks/notifications/useNotificationList';

export function NotificationsScreen() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const userId = useUserId();
  const items = useNotificationList();
  const header = <ScreenHeader title={t('title')} />;

  if (!userId) {
    return (
      <Screen header={header}>
        <GuestState
          illustration="notifications"
          title={t('guestTitle')}
          message={t('guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <ResourceList
        resource={items}
        getKey={({ notification }) => notification.id}
        renderItem={item => <NotificationRow {...item} />}
        header={<NotificationPermissionBanner />}
        emptyState={
          <EmptyState
            illustration="notifications"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('emptyAction'),
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
