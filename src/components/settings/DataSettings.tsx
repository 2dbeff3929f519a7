import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDataExport } from '../../hooks/settings/useDataExport';
import { useSignOut } from '../../hooks/settings/useSignOut';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function DataSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dataExport = useDataExport();
  const signOut = useSignOut();

  return (
    <ListGroup title={t('groups.data')}>
      <ListRow
        icon={Download}
        title={t('export.title')}
        subtitle={t('export.subtitle')}
        hasChevron={false}
        trailing={dataExport.isRunning && <ActivityIndicator />}
        onPress={dataExport.run}
      />
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        hasChevron={false}
        onPress={signOut.run}
      />
      <ListRow
        icon={Trash}
        title={t('deletion.title')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
