import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOfferUndo } from '../useOfferUndo';
import type { RecipeForm } from './recipeFormValues';

export function useStepList(form: RecipeForm) {
  const { t } = useTranslation('recipes');
  const offerUndo = useOfferUndo();
  const { fields, append, insert, move, remove } = useFieldArray({
    control: form.control,
    name: 'steps',
  });

  function removeStep(index: number): void {
    const step = { ...form.getValues(`steps.${index}`) };
    remove(index);
    offerUndo(t('editor.stepRemoved'), () =>
      insert(index, step, { shouldFocus: false }),
    );
  }

  return {
    stepKeys: fields.map(field => field.id),
    addStep: () => append({ text: '', seconds: '', waterTargetG: '' }),
    moveStep: move,
    removeStep,
  };
}
