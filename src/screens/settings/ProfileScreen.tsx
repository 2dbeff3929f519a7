import { useTranslation } from 'react-i18next';
import { RoleMenu } from '../../components/business/RoleMenu';
import { AccountInvitation } from '../../components/settings/AccountInvitation';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { ProfileCardSkeleton } from '../../components/settings/ProfileCardSkeleton';
import { ProfileMenu } from '../../components/settings/ProfileMenu';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAccountContact } from '../../hooks/auth/useAccountContact';
import { useSession } from '../../hooks/auth/useSession';

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const { userId, user, userResource } = useSession();
  const contact = useAccountContact();

  return (
    <Screen gap="lg" header={<ScreenHeader title={t('profile.title')} />}>
      <OfflineBanner />
      {userId ? (
        <ResourceView
          resource={userResource}
          isCompact
          skeleton={<ProfileCardSkeleton />}
        >
          {loadedUser => <ProfileCard user={loadedUser} contact={contact} />}
        </ResourceView>
      ) : (
        <AccountInvitation />
      )}
      {user && <RoleMenu user={user} />}
      <ProfileMenu isSignedIn={userId !== null} />
    </Screen>
  );
}
