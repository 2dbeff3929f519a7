import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { parseArticle } from '../../../domain/glossary/parseArticle';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { getArtworkBackground } from './categoryTones';
import { EntryArtwork } from './EntryArtwork';

export function EntryListItem({
  entry,
  onPress,
}: {
  entry: GlossaryEntry;
  onPress: () => void;
}) {
  const styles = useStyles();
  const backgroundColor = getArtworkBackground(entry.category);

  return (
    <Card padding="md" onPress={onPress} style={styles.card}>
      <Row gap="md">
        <View style={[styles.thumbnail, { backgroundColor }]}>
          <EntryArtwork entry={entry} size={40} />
        </View>
        <Stack gap="xxs" isExpanded>
          <AppText variant="titleMedium">{entry.title}</AppText>
          <AppText variant="bodySmall" isMuted numberOfLines={2}>
            {parseArticle(entry.body).summary}
          </AppText>
        </Stack>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, radius }) => ({
  card: { marginBottom: spacing.sm },
  thumbnail: { padding: spacing.sm, borderRadius: radius.medium },
}));
