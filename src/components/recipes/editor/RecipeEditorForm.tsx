import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_BODY_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../../../domain/shared/limits';
import { useRecipeEditor } from '../../../hooks/recipes/useRecipeEditor';
import type { RecipeEditorSource } from '../../../hooks/recipes/useRecipeEditorSource';
import { FormTextField } from '../../forms/FormTextField';
import { ErrorBanner } from '../../shell/ErrorBanner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { AmountFields } from './AmountFields';
import { GrindFields } from './GrindFields';
import { MethodFields } from './MethodFields';
import { StepListEditor } from './StepListEditor';
import { TasteTagField } from './TasteTagField';
import { VisibilityField } from './VisibilityField';

export function RecipeEditorForm({ source }: { source: RecipeEditorSource }) {
  const { t } = useTranslation('recipes');
  const { form, isSaving, errorMessage, saveRecipe } = useRecipeEditor(source);
  const { control } = form;
  const visibility = useWatch({ control, name: 'visibility' });
  const isPublished =
    source.recipeId !== null && source.initialContent.visibility === 'public';
  const saveLabel = t(
    visibility === 'public' && !isPublished ? 'editor.publish' : 'editor.save',
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(source.recipeId ? 'editor.editTitle' : 'newRecipe')}
          subtitle={source.venue?.name}
          navigationIcon="close"
        />
      }
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label={saveLabel} isBusy={isSaving} onPress={saveRecipe} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('editor.titlePlaceholder')}
        characterLimit={MAX_TITLE_LENGTH}
      />
      <MethodFields form={form} />
      <SectionHeader title={t('editor.amounts')} />
      <AmountFields form={form} />
      <GrindFields form={form} />
      <SectionHeader title={t('fields.steps')} />
      <StepListEditor form={form} />
      <SectionHeader title={t('editor.about')} />
      <TasteTagField form={form} />
      <FormTextField
        control={control}
        name="description"
        label={t('fields.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        characterLimit={MAX_BODY_LENGTH}
        multiline
      />
      <SectionHeader title={t('fields.visibility')} />
      <VisibilityField form={form} isForVenue={source.venue !== null} />
    </Screen>
  );
}
