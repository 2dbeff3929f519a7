import { useState } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useValidationMessage } from '../../hooks/forms/useValidationMessage';
import { useGlossary } from '../../hooks/glossary/useGlossary';
import { joinDetails } from '../../utils/joinDetails';
import { SelectField } from '../ui/SelectField';
import { TermPickerSheet } from './TermPickerSheet';

interface RelatedTermsFieldProps {
  slugs: string[];
  onChange: (slugs: string[]) => void;
  /** The entry being edited, which cannot be related to itself. */
  excludedSlug?: string;
  error?: FieldError;
}

export function RelatedTermsField({
  slugs,
  onChange,
  excludedSlug,
  error,
}: RelatedTermsFieldProps) {
  const { t } = useTranslation(['glossary', 'common']);
  const { listEntries } = useGlossary();
  const getValidationMessage = useValidationMessage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('related')}
        value={joinDetails(...listEntries(slugs).map(entry => entry.title))}
        placeholder={t('common:add')}
        error={getValidationMessage(error, t('related'))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TermPickerSheet
          slugs={slugs}
          onChange={onChange}
          excludedSlug={excludedSlug}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
