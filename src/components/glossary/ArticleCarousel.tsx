import { ScrollView, useWindowDimensions } from 'react-native';
import { parseArticle } from '../../../domain/glossary/parseArticle';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_PADDING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Stack } from '../ui/Stack';
import { EntryCover } from './EntryCover';

const CARD_WIDTH = 228;
const MAX_CARD_SCALE = 1.3;

interface ArticleCarouselProps {
  articles: GlossaryEntry[];
  onSelect: (slug: string) => void;
}

export function ArticleCarousel({ articles, onSelect }: ArticleCarouselProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cardWidth =
    articles.length === 1
      ? width - 2 * SCREEN_PADDING
      : CARD_WIDTH * Math.min(fontScale, MAX_CARD_SCALE);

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
          style={{ width: cardWidth }}
          onPress={() => onSelect(article.slug)}
        >
          <EntryCover entry={article} />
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

const useStyles = createThemedStyles(({ spacing }) => ({
  carousel: { marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  text: { padding: spacing.md },
}));
