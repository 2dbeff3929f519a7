import { intersection } from 'es-toolkit';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BREWERS, type Brewer } from '../../../../domain/brewing/brewers';
import type { BrewMethod } from '../../../../domain/brewing/brewMethods';
import { listGearMethods } from '../../../../domain/recipes/filterRecipes';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { MethodField } from '../../brewing/MethodField';
import { MultiChoiceChips } from '../../forms/MultiChoiceChips';

function listMethodBrewers(method: BrewMethod): Brewer[] {
  return BREWERS.filter(brewer => listGearMethods([brewer]).includes(method));
}

function MethodFieldsView({ form: { control } }: { form: RecipeForm }) {
  const { t } = useTranslation(['recipes', 'brewing']);
  const method = useController({ control, name: 'method' }).field;
  const gear = useController({ control, name: 'gear' }).field;
  const brewers = listMethodBrewers(method.value);

  function selectMethod(newMethod: BrewMethod): void {
    method.onChange(newMethod);
    gear.onChange(intersection(gear.value, listMethodBrewers(newMethod)));
  }

  return (
    <>
      <MethodField value={method.value} onSelect={selectMethod} />
      {brewers.length > 1 && (
        <MultiChoiceChips
          label={t('fields.gear')}
          hint={t('editor.gearHint')}
          options={brewers}
          getOptionLabel={brewer => t(`brewing:brewers.${brewer}`)}
          value={gear.value}
          onChange={gear.onChange}
        />
      )}
    </>
  );
}

export const MethodFields = memo(MethodFieldsView);
