import { StyleSheet } from 'react-native';
import { parseArticle } from '../../../domain/glossary/parseArticle';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

export function ArticleBody({ body }: { body: string }) {
  const { summary, blocks } = parseArticle(body);
  return (
    <Stack gap="sm">
      <AppText variant="bodyLarge">{summary}</AppText>
      {blocks.map(({ isHeading, text }, index) =>
        isHeading ? (
          <AppText
            key={index}
            role="heading"
            variant="titleLarge"
            style={styles.heading}
          >
            {text}
          </AppText>
        ) : (
          <AppText key={index} variant="bodyLarge" isMuted>
            {text}
          </AppText>
        ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md } });
