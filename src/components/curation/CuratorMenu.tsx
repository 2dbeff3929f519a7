import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import StampIcon from 'lucide-react-native/icons/stamp';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../ui/ListGroup';
import { MenuRow } from '../ui/MenuRow';

export function CuratorMenu() {
  const { t } = useTranslation(['curation', 'events', 'glossary']);
  const { navigate } = useNavigation();

  return (
    <ListGroup title={t('tools')}>
      <MenuRow
        icon={Store}
        tone="secondary"
        title={t('listed.title')}
        subtitle={t('listed.hint')}
        onPress={() => navigate('ListedVenues')}
      />
      <MenuRow
        icon={StampIcon}
        tone="accent"
        title={t('stamps.title')}
        subtitle={t('stamps.hint')}
        onPress={() => navigate('CityStamps')}
      />
      <MenuRow
        icon={Tent}
        tone="tertiary"
        title={t('events:kindFilters.festival')}
        subtitle={t('festivals.hint')}
        onPress={() => navigate('Festivals')}
      />
      <MenuRow
        icon={BookOpen}
        tone="secondary"
        title={t('glossary:title')}
        subtitle={t('glossary:editor.hint')}
        onPress={() => navigate('Edu')}
      />
    </ListGroup>
  );
}
