import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SENSORY_AXES } from '../../../domain/beans/types';
import type { TasteAnswers } from '../../../domain/matching/types';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useMatchText } from '../../hooks/matching/useMatchText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { joinDetails } from '../../utils/joinDetails';
import { RoastSample } from '../artwork/RoastSample';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useHeroTopInset } from '../ui/useHeroTopInset';
import { IntensityTile } from './IntensityTile';

const TILE_SIZE = 60;

/** Arranges the four tiles along an arc. */
const TILE_TRANSFORMS = {
  acidity: [{ translateY: 10 }, { rotate: '-12deg' }],
  body: [{ rotate: '-4deg' }],
  sweetness: [{ rotate: '4deg' }],
  roast: [{ translateY: 10 }, { rotate: '12deg' }],
};

/** The questionnaire's result: the chosen options' tiles over the taste in words. */
export function TasteHero({ answers }: { answers: TasteAnswers }) {
  const { t } = useTranslation('matching');
  const styles = useStyles();
  const paddingTop = useHeroTopInset();
  const { describeTaste } = useMatchText();
  const { getRoastName } = useBeanLabels();

  return (
    <Stack
      gap="xs"
      align="center"
      hasGutter
      style={[styles.hero, { paddingTop }]}
    >
      <Row style={styles.tiles}>
        {SENSORY_AXES.map(axis => (
          <View key={axis} style={{ transform: TILE_TRANSFORMS[axis] }}>
            <IntensityTile
              axis={axis}
              intensity={answers[axis]}
              size={TILE_SIZE}
            />
          </View>
        ))}
        <View style={{ transform: TILE_TRANSFORMS.roast }}>
          <RoastSample roast={answers.roast} size={TILE_SIZE} />
        </View>
      </Row>
      <AppText variant="overline" align="center">
        {joinDetails(t('profile.title'), getRoastName(answers.roast))}
      </AppText>
      <AppText variant="headlineLarge" role="heading" align="center">
        {describeTaste(answers)}
      </AppText>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  hero: {
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radius.extraLarge,
    borderBottomRightRadius: radius.extraLarge,
    backgroundColor: colors.tertiaryContainer,
  },
  tiles: { paddingBottom: spacing.xxl },
}));
