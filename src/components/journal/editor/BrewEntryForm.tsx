import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../../domain/journal/types';
import { MAX_BODY_LENGTH } from '../../../../domain/shared/limits';
import { useValidationMessage } from '../../../hooks/forms/useValidationMessage';
import {
  useBrewEntryEditor,
  type BrewEditorOptions,
} from '../../../hooks/journal/useBrewEntryEditor';
import { MethodField } from '../../brewing/MethodField';
import { DateTimeField } from '../../forms/DateTimeField';
import { FormTextField } from '../../forms/FormTextField';
import { ErrorBanner } from '../../shell/ErrorBanner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BeanField } from './BeanField';
import { BrewParameterFields } from './BrewParameterFields';
import { CupRatingCard } from './CupRatingCard';
import { RecipeField } from './RecipeField';

interface BrewEntryFormProps extends BrewEditorOptions {
  entries: BrewEntry[];
}

export function BrewEntryForm({ entries, ...options }: BrewEntryFormProps) {
  const { t } = useTranslation(['journal', 'common']);
  const getValidationMessage = useValidationMessage();
  const {
    form,
    bean,
    selectBean,
    selectMethod,
    selectRecipe,
    submitForm,
    saveAction,
  } = useBrewEntryEditor(entries, options);
  const { control, formState } = form;
  const [beanName, method] = useWatch({
    control,
    name: ['beanName', 'method'],
  });
  const ratingMessage = getValidationMessage(
    formState.errors.rating,
    t('fields.rating'),
  );
  const dateMessage = getValidationMessage(
    formState.errors.brewedAt,
    t('fields.brewedAt'),
  );

  // The stars and the date cannot take focus and may be scrolled away, so their errors show by the button.
  const footer = (
    <>
      <ErrorBanner
        message={ratingMessage ?? dateMessage ?? saveAction.errorMessage}
      />
      <Button
        label={t('common:save')}
        isBusy={saveAction.isRunning}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={options.entry ? t('editor.editTitle') : t('logBrew')}
          navigationIcon="close"
        />
      }
      footer={footer}
    >
      <CupRatingCard form={form} />
      <BeanField
        bean={bean}
        storedName={beanName}
        entries={entries}
        onSelect={selectBean}
      />
      <MethodField value={method} onSelect={selectMethod} />
      <BrewParameterFields form={form} />
      <RecipeField form={form} onSelect={selectRecipe} />
      <FormTextField
        control={control}
        name="notes"
        label={t('fields.notes')}
        placeholder={t('editor.notesPrompt')}
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <Controller
        control={control}
        name="brewedAt"
        render={({ field }) => (
          <DateTimeField
            label={t('fields.brewedAt')}
            mode="dateTime"
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Screen>
  );
}
