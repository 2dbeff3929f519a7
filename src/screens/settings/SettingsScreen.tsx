import { useTranslation } from 'react-i18next';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { AppSettings } from '../../components/settings/AppSettings';
import { DataSettings } from '../../components/settings/DataSettings';
import { NotificationToggles } from '../../components/settings/NotificationToggles';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSession } from '../../hooks/auth/useSession';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { userId, user, userResource } = useSession();

  return (
    <Screen gap="xl" header={<ScreenHeader title={t('title')} />}>
      <OfflineBanner />
      {userId !== null && (
        <ResourceView
          resource={userResource}
          skeleton={<ListSkeleton rowCount={3} />}
          isCompact
        >
          {loadedUser => <AccountSettings user={loadedUser} />}
        </ResourceView>
      )}
      <AppSettings />
      {user && <NotificationToggles user={user} />}
      {userId !== null && <DataSettings />}
    </Screen>
  );
}
