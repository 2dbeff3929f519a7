import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { useAccountContact } from '../../hooks/auth/useAccountContact';
import { makeAddressWrappable } from '../../utils/makeAddressWrappable';
import { Avatar } from '../ui/Avatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { MENU_TILE_SIZE, MenuRow } from '../ui/MenuRow';
import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSettings({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  const contact = useAccountContact();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListGroup title={t('groups.account')}>
        <ListRow
          leading={
            <Avatar
              name={user.displayName}
              userId={user.id}
              size={MENU_TILE_SIZE}
            />
          }
          title={t('auth:name')}
          subtitle={user.displayName}
          onPress={() => setIsEditingName(true)}
        />
        <MenuRow
          icon={KeyRound}
          tone="secondary"
          title={t('methods.title')}
          subtitle={makeAddressWrappable(contact)}
          onPress={() => navigation.navigate('SignInMethods')}
        />
        <MenuRow
          icon={Coffee}
          tone="primary"
          title={t('gear')}
          subtitle={user.grinder ?? undefined}
          onPress={() => navigation.navigate('Gear')}
        />
        <MenuRow
          icon={UserRoundX}
          tone="neutral"
          title={t('blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      {isEditingName && (
        <DisplayNameSheet
          displayName={user.displayName}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
