import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_ARTICLE_LENGTH,
  MAX_KEYWORDS_LENGTH,
} from '../../../domain/glossary/schemas';
import {
  GLOSSARY_CATEGORIES,
  type GlossaryEntry,
} from '../../../domain/glossary/types';
import {
  LANGUAGE_NAMES,
  type Language,
} from '../../../domain/shared/languages';
import { MAX_TITLE_LENGTH } from '../../../domain/shared/limits';
import { useTermEditor } from '../../hooks/glossary/useTermEditor';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { RelatedTermsField } from './RelatedTermsField';

export function TermForm({
  entry,
  language,
}: {
  entry?: GlossaryEntry;
  language: Language;
}) {
  const { t } = useTranslation('glossary');
  const {
    form: { control },
    submission,
  } = useTermEditor(entry, language);
  const category = useController({ control, name: 'category' });
  const related = useController({ control, name: 'relatedSlugs' });

  return (
    <FormScreen
      title={t(entry ? 'editor.edit' : 'editor.add')}
      subtitle={LANGUAGE_NAMES[language]}
      submission={submission}
    >
      <Field label={t('editor.category')}>
        <SegmentedControl
          options={GLOSSARY_CATEGORIES.map(value => ({
            value,
            label: t(`categories.${value}`),
          }))}
          value={category.field.value}
          onChange={category.field.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        characterLimit={MAX_TITLE_LENGTH}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('editor.body')}
        hint={t('editor.bodyHint')}
        characterLimit={MAX_ARTICLE_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="keywords"
        label={t('editor.keywords')}
        hint={t('editor.keywordsHint')}
        characterLimit={MAX_KEYWORDS_LENGTH}
        autoCapitalize="none"
      />
      <RelatedTermsField
        slugs={related.field.value}
        onChange={related.field.onChange}
        excludedSlug={entry?.slug}
        error={related.fieldState.error}
      />
    </FormScreen>
  );
}
