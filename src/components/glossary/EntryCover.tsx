import { StyleSheet, View } from 'react-native';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useAppTheme } from '../../theme/useAppTheme';
import { CATEGORY_TONES } from './categoryTones';
import { EntryArtwork } from './EntryArtwork';

/** The entry's drawing on a full-width panel in its category's colour. */
export function EntryCover({ entry }: { entry: GlossaryEntry }) {
  const { container } = useAppTheme().tones[CATEGORY_TONES[entry.category]];
  return (
    <View style={[styles.cover, { backgroundColor: container }]}>
      <EntryArtwork entry={entry} size={72} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.field,
  },
});
