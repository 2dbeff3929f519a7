import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ArticleBody } from './ArticleBody';
import { EntryCover } from './EntryCover';

interface TermSheetProps {
  slug: string;
  isOpen: boolean;
  onClose: () => void;
}

export function TermSheet({ slug, isOpen, onClose }: TermSheetProps) {
  const { t } = useTranslation('glossary');
  const navigation = useNavigation();
  const entry = useGlossary().entriesBySlug.get(slug);

  function openEntry(): void {
    onClose();
    navigation.navigate('GlossaryTerm', { slug });
  }

  return (
    entry && (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={entry.title}
        footer={
          <Button
            variant="tonal"
            icon={BookOpen}
            label={t('openEntry')}
            onPress={openEntry}
          />
        }
      >
        <EntryCover entry={entry} />
        <ArticleBody body={entry.body} />
      </Sheet>
    )
  );
}
