import { useTranslation } from 'react-i18next';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';
import { useHeroTopInset } from '../ui/useHeroTopInset';
import { CATEGORY_TONES } from './categoryTones';
import { EntryArtwork } from './EntryArtwork';

export function EntryHero({ entry }: { entry: GlossaryEntry }) {
  const { t } = useTranslation('glossary');
  const styles = useStyles();
  const { tones, spacing } = useAppTheme();
  // The centred artwork rises between the header's buttons.
  const paddingTop = useHeroTopInset() - spacing.xxxl;

  return (
    <Stack
      gap="xs"
      align="center"
      hasGutter
      style={[
        styles.hero,
        {
          paddingTop,
          backgroundColor: tones[CATEGORY_TONES[entry.category]].container,
        },
      ]}
    >
      <EntryArtwork entry={entry} size={120} />
      <AppText variant="overline" style={styles.category}>
        {t(`categories.${entry.category}`)}
      </AppText>
      <AppText role="heading" variant="headlineLarge" align="center">
        {entry.title}
      </AppText>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  hero: {
    paddingBottom: spacing.xxl,
    borderBottomLeftRadius: radius.extraLarge,
    borderBottomRightRadius: radius.extraLarge,
  },
  category: { paddingTop: spacing.sm },
}));
