import Coffee from 'lucide-react-native/icons/coffee';
import Grip from 'lucide-react-native/icons/grip';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../../../domain/recipes/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';

/** Lists the optional parameters that the recipe specifies. */
export function RecipeSetupList({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['recipes', 'brewing']);
  const { formatCelsius } = useFormatters();
  const { gear, grindSize, grinder, grindSetting, waterTemperatureC } = recipe;
  const rows = [
    {
      icon: Coffee,
      title: t('fields.gear'),
      value: joinDetails(...gear.map(brewer => t(`brewing:brewers.${brewer}`))),
    },
    {
      icon: Grip,
      title: t('fields.grindSize'),
      value: grindSize ? t(`grindSizes.${grindSize}`) : '',
    },
    {
      icon: Settings2,
      title: t('fields.grinder'),
      value: [grinder, grindSetting].filter(Boolean).join('\n'),
    },
    {
      icon: Thermometer,
      title: t('fields.temperature'),
      value: waterTemperatureC === null ? '' : formatCelsius(waterTemperatureC),
    },
  ].filter(row => row.value !== '');

  if (rows.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {rows.map(row => (
        <ListRow key={row.title} {...row} />
      ))}
    </ListGroup>
  );
}
