import { useNavigation } from '@react-navigation/native';
import StampIcon from 'lucide-react-native/icons/stamp';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import BookOpen from 'lucide-react-native/icons/book-open';

const TILE_SIZE = 40;

export function CuratorMenu() {
  const { t } = useTranslation(['curation', 'events', 'glossary']);
  const { navigate } = useNavigation();

  return (
    <ListGroup title={t('tools')}>
      <ListRow
        leading={<IconTile icon={Store} size={TILE_SIZE} />}
        title={t('listed.title')}
        subtitle={t('listed.hint')}
        onPress={() => navigate('ListedVenues')}
      />
      <ListRow
        leading={<IconTile icon={StampIcon} tone="accent" size={TILE_SIZE} />}
        title={t('stamps.title')}
        subtitle={t('stamps.hint')}
        onPress={() => navigate('CityStamps')}
      />
      <ListRow
        leading={<IconTile icon={Tent} tone="tertiary" size={TILE_SIZE} />}
        title={t('events:kindFilters.festival')}
        subtitle={t('festivals.hint')}
        onPress={() => navigate('Festivals')}
      />
      <ListRow
        leading={<IconTile icon={BookOpen} tone="secondary" size={TILE_SIZE} />}
        title={t('glossary:title')}
        subtitle={t('glossary:editor.hint')}
        onPress={() => navigate('Edu')}
      />
    </ListGroup>
  );
}
