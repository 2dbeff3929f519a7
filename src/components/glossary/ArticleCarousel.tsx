import { ScrollView } from 'react-native';
import { parseArticle } from '../../../domain/glossary/parseArticle';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_PADDING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { EntryArtwork } from './EntryArtwork';

interface ArticleCarouselProps {
  articles: GlossaryEntry[];
  onSelect: (slug: string) => void;
}

export function ArticleCarousel({ articles, onSelect }: ArticleCarouselProps) {
  const styles = useStyles();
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
          tone="primary"
          gap="sm"
          style={styles.card}
          onPress={() => onSelect(article.slug)}
        >
          <Row>
            <AppText variant="titleLarge" style={styles.title}>
              {article.title}
            </AppText>
            <EntryArtwork entry={article} size={52} />
          </Row>
          <AppText numberOfLines={3}>
            {parseArticle(article.body).summary}
          </AppText>
        </Card>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  carousel: { marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  card: { width: 264 },
  title: { flex: 1 },
}));
