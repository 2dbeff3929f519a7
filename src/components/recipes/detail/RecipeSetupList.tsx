import Coffee from 'lucide-react-native/icons/coffee';
import Grip from 'lucide-react-native/icons/grip';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recipe } from '../../../../domain/recipes/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { joinDetails } from '../../../utils/joinDetails';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { TileRow } from '../../ui/TileRow';

/** Lists the optional parameters that the recipe specifies. */
export function RecipeSetupList({ recipe }: { recipe: Recipe }) {
  const { t } = useTranslation(['recipes', 'brewing']);
  const { formatCelsius } = useFormatters();
  const { gear, grindSize, grinder, grindSetting, waterTemperatureC } = recipe;
  const parameters = [
    {
      icon: Coffee,
      title: t('fields.gear'),
      value: joinDetails(...gear.map(brewer => t(`brewing:brewers.${brewer}`))),
    },
    {
      icon: Thermometer,
      title: t('fields.temperature'),
      value: waterTemperatureC === null ? '' : formatCelsius(waterTemperatureC),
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
  ].filter(({ value }) => value !== '');

  if (parameters.length === 0) {
    return null;
  }
  return (
    <TileRow>
      {parameters.map(({ icon, title, value }) => (
        <Card
          key={title}
          tone="neutral"
          padding="md"
          gap="xs"
          accessibilityLabel={joinDetails(title, value)}
          style={styles.tile}
        >
          <Row gap="xs">
            <Icon icon={icon} size={16} isMuted />
            <AppText variant="bodySmall" isMuted>
              {title}
            </AppText>
          </Row>
          <AppText variant="titleMedium">{value}</AppText>
        </Card>
      ))}
    </TileRow>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
