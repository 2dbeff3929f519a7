import { useTranslation } from 'react-i18next';
import { AccountInvitation } from '../../components/settings/AccountInvitation';
import { AccountSettings } from '../../components/settings/AccountSettings';
import { AppSettings } from '../../components/settings/AppSettings';
import { DataSettings } from '../../components/settings/DataSettings';
import { MenuSkeleton } from '../../components/settings/MenuSkeleton';
import { NotificationToggles } from '../../components/settings/NotificationToggles';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSession } from '../../hooks/auth/useSession';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { userId, user, userResource } = useSession();

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <OfflineBanner />
      {userId === null ? (
        <AccountInvitation />
      ) : (
        <ResourceView
          resource={userResource}
          skeleton={<MenuSkeleton rowCount={4} />}
          isCompact
        >
          {loadedUser => <AccountSettings user={loadedUser} />}
        </ResourceView>
      )}
      {user && <NotificationToggles user={user} />}
      <AppSettings />
      {userId !== null && <DataSettings />}
    </Screen>
  );
}
