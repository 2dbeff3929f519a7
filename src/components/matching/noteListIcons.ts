import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Heart from 'lucide-react-native/icons/heart';
import type { NoteListName } from '../../../domain/matching/questionnaire';

export const NOTE_LIST_ICONS: Record<NoteListName, LucideIcon> = {
  excludedNotes: Ban,
  favoriteNotes: Heart,
};
