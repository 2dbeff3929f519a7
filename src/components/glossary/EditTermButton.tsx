import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../../domain/shared/languages';
import { useSession } from '../../hooks/auth/useSession';
import { useLanguage } from '../../hooks/i18n/useLanguage';
import { LanguageGrid } from '../auth/LanguageGrid';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

/** For curators: asks for a language, then edits the term `slug` or, without one, adds a term. */
export function EditTermButton({ slug }: { slug?: string }) {
  const { t } = useTranslation('glossary');
  const navigation = useNavigation();
  const { user } = useSession();
  const activeLanguage = useLanguage();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  function openEditor(language: Language): void {
    setIsChoosingLanguage(false);
    navigation.navigate('GlossaryEditor', { slug, language });
  }

  if (user?.role !== 'curator') {
    return null;
  }
  return (
    <>
      <IconButton
        icon={slug ? Pencil : Plus}
        label={t(slug ? 'editor.edit' : 'editor.add')}
        onPress={() => setIsChoosingLanguage(true)}
      />
      <Sheet
        isOpen={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
        title={t('editor.language')}
      >
        <LanguageGrid value={activeLanguage} onChange={openEditor} />
      </Sheet>
    </>
  );
}
