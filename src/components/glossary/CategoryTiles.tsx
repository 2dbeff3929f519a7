import { useTranslation } from 'react-i18next';
import {
  GLOSSARY_CATEGORIES,
  type GlossaryCategory,
} from '../../../domain/glossary/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { GlossaryArtwork } from '../artwork/GlossaryArtwork';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';
import { CATEGORY_TONES } from './categoryTones';

interface CategoryTilesProps {
  value: GlossaryCategory | null;
  /** Pressing the selected tile clears the selection. */
  onChange: (category: GlossaryCategory | null) => void;
}

export function CategoryTiles({ value, onChange }: CategoryTilesProps) {
  const { t } = useTranslation('glossary');
  const styles = useStyles();
  const { tones } = useAppTheme();

  return (
    <Row align="stretch" isWrapping>
      {GLOSSARY_CATEGORIES.map(category => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="button"
            aria-selected={isSelected}
            onPress={() => onChange(isSelected ? null : category)}
            style={[
              styles.tile,
              { backgroundColor: tones[CATEGORY_TONES[category]].container },
              isSelected && styles.selectedTile,
            ]}
          >
            <GlossaryArtwork name={category} size={60} />
            <AppText variant="labelMedium" align="center">
              {t(`categories.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radius }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.large,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedTile: { borderColor: colors.primary },
}));
