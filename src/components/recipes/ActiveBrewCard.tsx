import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useBrewSession } from '../../hooks/recipes/useBrewSession';
import { joinDetails } from '../../utils/joinDetails';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';

/** Leads back to the player. Renders nothing until a brew has started. */
export function ActiveBrewCard() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const session = useBrewSession();
  if (!session || session.status === 'ready') {
    return null;
  }
  const stepText = t('player.stepOf', {
    step: session.stepIndex + 1,
    stepCount: session.recipe.steps.length,
  });
  const subtitles = {
    running: joinDetails(t('player.brewing'), stepText),
    paused: joinDetails(t('player.paused'), stepText),
    finished: t('player.finishedTitle'),
  };

  return (
    <Card
      tone="secondary"
      padding="md"
      onPress={() => navigation.navigate('RecipePlayer')}
    >
      <Row gap="md">
        <IconTile icon={Timer} tone="primary" variant="filled" size={52} />
        <TitleBlock
          title={session.recipe.title}
          subtitle={subtitles[session.status]}
        />
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
