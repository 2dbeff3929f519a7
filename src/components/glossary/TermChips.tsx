import BookOpen from 'lucide-react-native/icons/book-open';
import type { GlossaryEntry } from '../../../domain/glossary/types';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';

interface TermChipsProps {
  title: string;
  entries: GlossaryEntry[];
  onSelect: (slug: string) => void;
}

export function TermChips({ title, entries, onSelect }: TermChipsProps) {
  if (entries.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title={title} />
      <ChipRow isWrapping>
        {entries.map(entry => (
          <Chip
            key={entry.slug}
            icon={BookOpen}
            label={entry.title}
            onPress={() => onSelect(entry.slug)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
