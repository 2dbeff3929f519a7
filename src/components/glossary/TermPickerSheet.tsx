import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_RELATED_COUNT } from '../../../domain/glossary/schemas';
import {
  GLOSSARY_CATEGORIES,
  type GlossaryCategory,
} from '../../../domain/glossary/types';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { NoSearchResults } from '../ui/NoSearchResults';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';

interface TermPickerSheetProps {
  slugs: string[];
  onChange: (slugs: string[]) => void;
  excludedSlug?: string;
  onClose: () => void;
}

/** Selects up to `MAX_RELATED_COUNT` terms. It is open while it is mounted. */
export function TermPickerSheet({
  slugs,
  onChange,
  excludedSlug,
  onClose,
}: TermPickerSheetProps) {
  const { t } = useTranslation(['glossary', 'common']);
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const options = useGlossary().entries.filter(
    ({ slug, title }) =>
      slug !== excludedSlug && normalizeSearchText(title).includes(searchText),
  );
  const isFull = slugs.length >= MAX_RELATED_COUNT;

  function renderCategory(category: GlossaryCategory) {
    const entries = options.filter(entry => entry.category === category);
    return (
      entries.length > 0 && (
        <Stack key={category} gap="sm">
          <AppText variant="overline" role="heading">
            {t(`categories.${category}`)}
          </AppText>
          <ChipRow isWrapping>
            {entries.map(({ slug, title }) => (
              <Chip
                key={slug}
                label={title}
                isSelected={slugs.includes(slug)}
                isDisabled={isFull && !slugs.includes(slug)}
                onPress={() => onChange(xor(slugs, [slug]))}
              />
            ))}
          </ChipRow>
        </Stack>
      )
    );
  }

  return (
    <Sheet
      isOpen
      isTall
      gap="xl"
      onClose={onClose}
      title={t('related')}
      header={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('searchPlaceholder')}
        />
      }
      footer={
        <>
          <AppText variant="bodySmall" isMuted align="center">
            {t('editor.selectedCount', {
              selectedCount: slugs.length,
              limit: MAX_RELATED_COUNT,
            })}
          </AppText>
          <Button label={t('common:done')} onPress={onClose} />
        </>
      }
    >
      {GLOSSARY_CATEGORIES.map(renderCategory)}
      {options.length === 0 && <NoSearchResults onClear={() => setQuery('')} />}
    </Sheet>
  );
}
