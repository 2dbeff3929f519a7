import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { GoogleLogo } from '../../components/artwork/GoogleLogo';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { PasskeyList } from '../../components/settings/PasskeyList';
import { useSendPasswordLink } from '../../hooks/auth/useSendPasswordLink';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSignInMethods } from '../../hooks/settings/useSignInMethods';

export function SignInMethodsScreen() {
  const { t } = useTranslation(['settings', 'auth']);
  const {
    methods,
    isPasskeySupported,
    emailVerification,
    googleLinking,
    passkeyRegistration,
    passkeyRemoval,
  } = useSignInMethods();
  const passwordLink = useSendPasswordLink();
  const pullToRefresh = usePullToRefresh(methods);

  return (
    <Screen
      {...pullToRefresh}
      gap="xl"
      header={<ScreenHeader title={t('methods.title')} />}
      footer={
        isPasskeySupported &&
        methods.data && (
          <Button
            icon={Plus}
            label={t('passkeys.add')}
            isBusy={passkeyRegistration.isRunning}
            onPress={passkeyRegistration.run}
          />
        )
      }
    >
      <ResourceView resource={methods} skeleton={<ListSkeleton rowCount={3} />}>
        {({
          email,
          isEmailVerified,
          phoneNumber,
          hasPassword,
          hasGoogle,
          passkeys,
        }) => (
          <>
            <OfflineBanner />
            {email !== null && !isEmailVerified && (
              <Banner
                tone="secondary"
                icon={Mail}
                message={t('methods.unverified')}
                action={{
                  label: t('auth:reset.action'),
                  onPress: () => emailVerification.run(email),
                }}
              />
            )}
            <ListGroup>
              {email !== null && (
                <ListRow
                  icon={Mail}
                  title={t('auth:methods.email')}
                  subtitle={email}
                />
              )}
              {phoneNumber !== null && (
                <ListRow
                  icon={Smartphone}
                  title={t('auth:methods.phone')}
                  subtitle={phoneNumber}
                />
              )}
              {email !== null && (
                <ListRow
                  icon={LockKeyhole}
                  title={t('auth:password')}
                  subtitle={t(
                    hasPassword
                      ? 'methods.changePassword'
                      : 'methods.setPassword',
                  )}
                  onPress={() => passwordLink.run(email)}
                />
              )}
              <ListRow
                leading={<GoogleLogo size={20} />}
                title={t('auth:methods.google')}
                subtitle={t(
                  hasGoogle ? 'methods.connected' : 'methods.connectGoogle',
                )}
                onPress={hasGoogle ? undefined : googleLinking.run}
              />
            </ListGroup>
            <PasskeyList passkeys={passkeys} onRemove={passkeyRemoval.run} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
