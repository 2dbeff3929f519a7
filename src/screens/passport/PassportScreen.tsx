import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { BadgeSection } from '../../components/passport/BadgeSection';
import { PassportContent } from '../../components/passport/PassportContent';
import { PassportInvitation } from '../../components/passport/PassportInvitation';
import { PassportSkeleton } from '../../components/passport/PassportSkeleton';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { TabHeader } from '../../components/shell/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useUserId } from '../../hooks/auth/useUserId';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { usePassport } from '../../hooks/passport/usePassport';

export function PassportScreen() {
  const { t } = useTranslation(['passport', 'checkIn', 'common']);
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const passport = usePassport();
  const refreshProps = usePullToRefresh(passport);
  const header = (
    <TabHeader
      title={t('common:tabs.Passport')}
      actions={
        <IconButton
          icon={ScanLine}
          variant="filled"
          label={t('checkIn:scanCode')}
          onPress={() => navigation.navigate('Scanner')}
        />
      }
    />
  );

  if (isGuest) {
    return (
      <Screen header={header}>
        <PassportInvitation
          title={t('invitation.guestTitle')}
          message={t('invitation.guestMessage')}
          action={{
            label: t('common:signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
        <BadgeSection />
      </Screen>
    );
  }
  return (
    <Screen header={header} {...refreshProps}>
      {passport.data && <ReadErrorBanner resource={passport} />}
      <ResourceView resource={passport} skeleton={<PassportSkeleton />}>
        {content => <PassportContent {...content} />}
      </ResourceView>
    </Screen>
  );
}
