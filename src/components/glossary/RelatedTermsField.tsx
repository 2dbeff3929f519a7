import { xor } from 'es-toolkit';
import { useState } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useValidationMessage } from '../../hooks/forms/useValidationMessage';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import { joinDetails } from '../../utils/joinDetails';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';

interface RelatedTermsFieldProps {
  slugs: string[];
  onChange: (slugs: string[]) => void;
  error?: FieldError;
}

export function RelatedTermsField({
  slugs,
  onChange,
  error,
}: RelatedTermsFieldProps) {
  const { t } = useTranslation(['glossary', 'common']);
  const { entries, listEntries } = useGlossary();
  const getValidationMessage = useValidationMessage();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <SelectField
        label={t('related')}
        value={joinDetails(...listEntries(slugs).map(entry => entry.title))}
        placeholder={t('common:add')}
        error={getValidationMessage(error, t('related'))}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('related')}
        isTall
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <ChipRow isWrapping>
          {entries.map(({ slug, title }) => (
            <Chip
              key={slug}
              label={title}
              isSelected={slugs.includes(slug)}
              onPress={() => onChange(xor(slugs, [slug]))}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}
