import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  getFlavorFamilies,
  getFlavorFamily,
} from '../../../domain/beans/flavorNotes';
import { isPersonalBean, type AnyBean } from '../../../domain/beans/types';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { applyOpacity, FLAVOR_FAMILY_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { MediaBlock } from '../ui/MediaBlock';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { useHeroTopInset } from '../ui/useHeroTopInset';
import { BeanArtwork } from './BeanArtwork';
import { BeanDetailsLine } from './BeanDetailsLine';

const TINT_OPACITY = 0.24;
const ARTWORK_WIDTH_RATIO = 0.24;
/** On a narrower window, a name such as Huehuetenango would break mid-word. */
const MIN_LARGE_TITLE_WIDTH = 385;

export function BeanHero({ bean }: { bean: AnyBean }) {
  const { getNoteName } = useBeanLabels();
  const { width } = useWindowDimensions();
  const paddingTop = useHeroTopInset();
  const [dominantFamily = 'nutty'] = getFlavorFamilies(bean.notes);
  const backgroundColor = applyOpacity(
    FLAVOR_FAMILY_COLORS[dominantFamily],
    TINT_OPACITY,
  );

  return (
    <Stack hasGutter style={[styles.hero, { paddingTop, backgroundColor }]}>
      <MediaBlock
        heading={
          <>
            <RoasterLink bean={bean} />
            <AppText
              variant={
                width < MIN_LARGE_TITLE_WIDTH
                  ? 'headlineSmall'
                  : 'headlineLarge'
              }
              role="heading"
            >
              {bean.name}
            </AppText>
          </>
        }
        trailing={
          <BeanArtwork
            bean={bean}
            width={Math.round(width * ARTWORK_WIDTH_RATIO)}
          />
        }
      >
        <BeanDetailsLine bean={bean} />
      </MediaBlock>
      {bean.notes.length > 0 && (
        <Row gap="xs" isWrapping>
          {bean.notes.map(note => (
            <Tag
              key={note}
              label={getNoteName(note)}
              dotColor={FLAVOR_FAMILY_COLORS[getFlavorFamily(note)]}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

function RoasterLink({ bean }: { bean: AnyBean }) {
  const { t } = useTranslation('beans');
  const navigation = useNavigation();
  const venueId = isPersonalBean(bean) ? null : bean.roasterId;
  const label = (
    <AppText variant="overline">
      {bean.roasterName ?? t('personalBean')}
    </AppText>
  );

  if (!venueId) {
    return label;
  }
  return (
    <Touchable
      accessibilityRole="link"
      hitSlop={SPACING.lg}
      onPress={() => navigation.navigate('Venue', { venueId })}
      style={styles.roasterLink}
    >
      <Row gap="xxs">
        {label}
        <Icon icon={ChevronRight} size={14} isMuted />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADIUS.extraLarge,
    borderBottomRightRadius: RADIUS.extraLarge,
  },
  roasterLink: { alignSelf: 'flex-start' },
});
