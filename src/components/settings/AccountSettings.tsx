import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../../domain/auth/types';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DisplayNameSheet } from './DisplayNameSheet';

export function AccountSettings({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'auth']);
  const navigation = useNavigation();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListGroup title={t('groups.account')}>
        <ListRow
          icon={UserRound}
          title={t('auth:name')}
          subtitle={user.displayName}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow
          icon={Coffee}
          title={t('gear')}
          subtitle={user.grinder ?? undefined}
          onPress={() => navigation.navigate('Gear')}
        />
        <ListRow
          icon={KeyRound}
          title={t('methods.title')}
          onPress={() => navigation.navigate('SignInMethods')}
        />
        <ListRow
          icon={UserRoundX}
          title={t('blockedUsers')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </ListGroup>
      <DisplayNameSheet
        isOpen={isEditingName}
        displayName={user.displayName}
        onClose={() => setIsEditingName(false)}
      />
    </>
  );
}
