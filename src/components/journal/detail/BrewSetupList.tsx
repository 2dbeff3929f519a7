import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

/** The recorded fields that the summary card does not show. */
export function BrewSetupList({ entry }: { entry: BrewEntry }) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const { formatField } = useBrewLabels();
  const { grinder, grindSetting, recipeId, recipeTitle } = entry;
  const temperature = formatField(entry, 'waterTemperatureC');
  const hasGrind = grinder !== null || grindSetting !== '';
  if (!hasGrind && temperature === null && recipeId === null) {
    return null;
  }
  return (
    <ListGroup>
      {hasGrind && (
        <ListRow
          icon={Settings2}
          title={t('fields.grindSetting')}
          subtitle={grinder ?? undefined}
          value={grindSetting}
        />
      )}
      {temperature !== null && (
        <ListRow
          icon={Thermometer}
          title={t('fields.waterTemperatureC')}
          value={temperature}
        />
      )}
      {recipeId !== null && (
        <ListRow
          icon={BookOpen}
          title={t('fields.recipeTitle')}
          value={recipeTitle ?? undefined}
          onPress={() => navigation.navigate('Recipe', { recipeId })}
        />
      )}
    </ListGroup>
  );
}
