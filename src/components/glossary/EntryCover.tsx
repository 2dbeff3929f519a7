import { StyleSheet, View } from 'react-native';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { RADIUS, SPACING } from '../../theme/metrics';
import { getArtworkBackground } from './categoryTones';
import { EntryArtwork } from './EntryArtwork';

/** The entry's drawing on a full-width panel in its category's colour. */
export function EntryCover({ entry }: { entry: GlossaryEntry }) {
  const backgroundColor = getArtworkBackground(entry.category);
  return (
    <View style={[styles.cover, { backgroundColor }]}>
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
