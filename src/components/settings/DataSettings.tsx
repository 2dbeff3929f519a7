import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { ListGroup } from '../ui/ListGroup';
import { MenuRow } from '../ui/MenuRow';
import { DataExportRow } from './DataExportRow';

export function DataSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <ListGroup title={t('groups.data')}>
      <DataExportRow />
      <MenuRow
        icon={LogOut}
        tone="neutral"
        title={t('signOut.action')}
        hasChevron={false}
        onPress={signOut.run}
      />
      <MenuRow
        icon={Trash}
        tone="error"
        title={t('deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
