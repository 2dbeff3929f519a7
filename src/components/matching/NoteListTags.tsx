import { useTranslation } from 'react-i18next';
import type { FlavorNote } from '../../../domain/beans/flavorNotes';
import type { NoteListName } from '../../../domain/matching/questionnaire';
import { useNoteSelectionItems } from '../../hooks/beans/useNoteSelectionItems';
import { FLAVOR_FAMILY_COLORS } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { NOTE_LIST_ICONS } from './noteListIcons';

interface NoteListTagsProps {
  listName: NoteListName;
  notes: FlavorNote[];
}

/** The list's name over a tag for each note or whole family. */
export function NoteListTags({ listName, notes }: NoteListTagsProps) {
  const { t } = useTranslation('matching');
  const items = useNoteSelectionItems(notes);

  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Icon icon={NOTE_LIST_ICONS[listName]} size={16} color="accent" />
        <AppText variant="labelLarge">
          {t(`questionnaire.notes.${listName}`)}
        </AppText>
      </Row>
      <Row gap="xs" isWrapping>
        {items.map(({ name, family }) => (
          <Tag
            key={name}
            label={name}
            dotColor={FLAVOR_FAMILY_COLORS[family]}
          />
        ))}
        {items.length === 0 && <AppText isMuted>{t('profile.none')}</AppText>}
      </Row>
    </Stack>
  );
}
