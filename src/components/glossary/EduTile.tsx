import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { GlossaryArtwork } from '../artwork/GlossaryArtwork';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';

export function EduTile() {
  const { t } = useTranslation('glossary');
  const navigation = useNavigation();
  return (
    <Card tone="accent" onPress={() => navigation.navigate('Edu')}>
      <Row gap="md">
        <GlossaryArtwork name="term" size={52} />
        <TitleBlock title={t('title')} subtitle={t('subtitle')} />
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
