import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SignInMethods } from '../../api/authMethods';
import { useSendPasswordLink } from '../../hooks/auth/useSendPasswordLink';
import type { Action } from '../../hooks/useAction';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { GoogleLogo } from '../artwork/GoogleLogo';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { MENU_TILE_SIZE, MenuRow } from '../ui/MenuRow';

interface SignInMethodListProps {
  methods: SignInMethods;
  googleLinking: Action<[]>;
}

export function SignInMethodList({
  methods: { email, isEmailVerified, phoneNumber, hasPassword, hasGoogle },
  googleLinking,
}: SignInMethodListProps) {
  const { t } = useTranslation(['settings', 'auth']);
  const styles = useStyles();
  const passwordLink = useSendPasswordLink();
  const activeMark = <Icon icon={CircleCheck} color="tertiary" />;

  return (
    <ListGroup title={t('methods.listTitle')}>
      {email !== null && (
        <>
          <MenuRow
            icon={Mail}
            tone="secondary"
            title={t('auth:methods.email')}
            subtitle={t('methods.codeHint')}
            trailing={isEmailVerified && activeMark}
          />
          <MenuRow
            icon={LockKeyhole}
            tone="primary"
            title={t('auth:password')}
            subtitle={t(
              hasPassword ? 'methods.changePassword' : 'methods.setPassword',
            )}
            isBusy={passwordLink.isRunning}
            onPress={() => passwordLink.run(email)}
          />
        </>
      )}
      {phoneNumber !== null && (
        <MenuRow
          icon={Smartphone}
          tone="secondary"
          title={t('auth:methods.phone')}
          subtitle={phoneNumber}
          trailing={activeMark}
        />
      )}
      <ListRow
        leading={
          <View style={styles.logoTile}>
            <GoogleLogo size={20} />
          </View>
        }
        title={t('auth:methods.google')}
        subtitle={t(hasGoogle ? 'methods.connected' : 'methods.connectGoogle')}
        trailing={hasGoogle && activeMark}
        isBusy={googleLinking.isRunning}
        onPress={hasGoogle ? undefined : googleLinking.run}
      />
    </ListGroup>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  logoTile: {
    width: MENU_TILE_SIZE,
    height: MENU_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.medium,
    backgroundColor: colors.surfaceContainer,
  },
}));
