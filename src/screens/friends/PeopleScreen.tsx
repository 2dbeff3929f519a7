import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { PeopleList } from '../../components/friends/PeopleList';
import { GuestState } from '../../components/shell/GuestState';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useUserId } from '../../hooks/auth/useUserId';

export function PeopleScreen() {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const header = <ScreenHeader title={t('title')} />;

  if (isGuest) {
    return (
      <Screen header={header}>
        <GuestState
          illustration="friends"
          title={t('guestTitle')}
          message={t('guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      layout="list"
      header={header}
      footer={
        <Button
          label={t('scan')}
          icon={ScanLine}
          onPress={() => navigation.navigate('FriendScanner')}
        />
      }
    >
      <PeopleList />
    </Screen>
  );
}
