import { ScrollView, useWindowDimensions, View } from 'react-native';
import { parseArticle } from '../../../domain/glossary/parseArticle';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_PADDING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { CATEGORY_TONES } from './categoryTones';
import { EntryArtwork } from './EntryArtwork';

const CARD_WIDTH = 228;
const MAX_CARD_SCALE = 1.3;

interface ArticleCarouselProps {
  articles: GlossaryEntry[];
  onSelect: (slug: string) => void;
}

export function ArticleCarousel({ articles, onSelect }: ArticleCarouselProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {articles.map(article => (
        <Card
          key={article.slug}

          gap="none"
          padding="xs"
          style={{ width: CARD_WIDTH * Math.min(fontScale, MAX_CARD_SCALE) }}
          onPress={() => onSelect(article.slug)}
        >
          <View
            style={[
              styles.cover,
              {
                backgroundColor:
                  tones[CATEGORY_TONES[article.category]].container,
              },
            ]}
          >
            <EntryArtwork entry={article} size={72} />
          </View>
          <Stack gap="xxs" style={styles.text}>
            <AppText variant="titleMedium">{article.title}</AppText>
            <AppText variant="bodySmall" isMuted numberOfLines={2}>
              {parseArticle(article.body).summary}
            </AppText>
          </Stack>
        </Card>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  carousel: { marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  cover: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radius.field,
  },
  text: { padding: spacing.md },
}));
