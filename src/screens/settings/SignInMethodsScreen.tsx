import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccountAddressCard } from '../../components/settings/AccountAddressCard';
import { MenuSkeleton } from '../../components/settings/MenuSkeleton';
import { PasskeyList } from '../../components/settings/PasskeyList';
import { SignInMethodList } from '../../components/settings/SignInMethodList';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSignInMethods } from '../../hooks/settings/useSignInMethods';

export function SignInMethodsScreen() {
  const { t } = useTranslation('settings');
  const {
    methods,
    isPasskeySupported,
    emailVerification,
    googleLinking,
    passkeyRegistration,
  } = useSignInMethods();
  const pullToRefresh = usePullToRefresh(methods);

  return (
    <Screen
      {...pullToRefresh}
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
      <ResourceView
        resource={methods}
        skeleton={
          <>
            <Skeleton height={116} radius="extraLarge" />
            <MenuSkeleton rowCount={3} />
          </>
        }
      >
        {loadedMethods => (
          <>
            <ReadErrorBanner resource={methods} />
            <AccountAddressCard
              methods={loadedMethods}
              emailVerification={emailVerification}
            />
            <SignInMethodList
              methods={loadedMethods}
              googleLinking={googleLinking}
            />
            {(isPasskeySupported || loadedMethods.passkeys.length > 0) && (
              <PasskeyList passkeys={loadedMethods.passkeys} />
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
