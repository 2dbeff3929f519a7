import { pickBy } from 'es-toolkit';
import { useState } from 'react';
import type { AnyBean } from '../../../domain/beans/types';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { buildInitialSetup } from '../../../domain/journal/brewSetup';
import {
  buildEditDraft,
  getWallClockTime,
} from '../../../domain/journal/buildBrewEntry';
import { createBrewFormSchema } from '../../../domain/journal/schemas';
import type {
  BrewDraft,
  BrewEntry,
  BrewPrefill,
} from '../../../domain/journal/types';
import type { Recipe } from '../../../domain/recipes/types';
import type { LocalDate } from '../../../domain/shared/localDate';
import { formatDuration } from '../../../domain/shared/formatDuration';
import { useSession } from '../auth/useSession';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useFormatters } from '../i18n/useFormatters';

const BACKDATED_LOCAL_TIME = '09:00';

export interface BrewFormSource {
  /** The entry to edit. Without one, the form creates an entry. */
  entry?: BrewEntry;
  prefill?: BrewPrefill;
  /** The date of a backdated new entry. */
  localDate?: LocalDate;
}

export type BrewForm = ReturnType<typeof useBrewForm>['form'];

export function useBrewForm(
  entries: BrewEntry[],
  { entry, prefill = {}, localDate }: BrewFormSource,
) {
  const user = useSession().user ?? null;
  const { formatInputNumber } = useFormatters();

  function buildNewDraft(): BrewDraft {
    const now = Date.now();
    const requestedAt = localDate
      ? getWallClockTime({ localDate, localTime: BACKDATED_LOCAL_TIME })
      : now;
    return {
      ...buildInitialSetup(entries, prefill, user),
      rating: 0,
      notes: '',
      // A link can name a future date, and the schema accepts the initial time unchecked.
      brewedAt: Math.min(requestedAt, now),
    };
  }

  function formatValues(draft: BrewDraft) {
    return {
      ...draft,
      doseG: formatInputNumber(draft.doseG),
      yieldG: formatInputNumber(draft.yieldG),
      timeS: draft.timeS === null ? '' : formatDuration(draft.timeS),
      waterTemperatureC: formatInputNumber(draft.waterTemperatureC),
    };
  }

  const [initialDraft] = useState(() =>
    entry ? buildEditDraft(entry) : buildNewDraft(),
  );
  const [schema] = useState(() => createBrewFormSchema(initialDraft.brewedAt));
  const form = useSchemaForm(schema, formatValues(initialDraft));

  /** Sets the fields that the user has not changed from the last brew with the selected bean and method. */
  function applyLastSetup(): void {
    const { beanId, beanName, method } = form.getValues();
    const setup = buildInitialSetup(
      entries,
      { beanId, beanName, method },
      user,
    );
    form.reset(formatValues({ ...initialDraft, ...setup }), {
      keepDirtyValues: true,
      keepDirty: true,
    });
  }

  function selectBean(bean: Pick<AnyBean, 'id' | 'name'> | undefined): void {
    form.setValue('beanId', bean?.id ?? null, { shouldDirty: true });
    form.setValue('beanName', bean?.name ?? null, { shouldDirty: true });
    const hasPrefilledAmounts = prefill.doseG !== undefined;
    if (!entry && !hasPrefilledAmounts) {
      applyLastSetup();
    }
  }

  function selectRecipe(recipe: Pick<Recipe, 'id' | 'title'> | null): void {
    form.setValue('recipeId', recipe?.id ?? null, { shouldDirty: true });
    form.setValue('recipeTitle', recipe?.title ?? null, { shouldDirty: true });
  }

  /** A recipe belongs to one method, so it is not carried over to another. */
  function selectMethod(method: BrewMethod): void {
    if (method === form.getValues('method')) {
      return;
    }
    form.setValue('method', method, { shouldDirty: true });
    if (entry || form.getFieldState('recipeId').isDirty) {
      selectRecipe(null);
    }
    if (!entry) {
      applyLastSetup();
    }
  }

  /** Fields whose text is unchanged keep their current value: the text may be rounded, or older than a sync. */
  function buildDraft(parsedValues: BrewDraft): BrewDraft {
    const initialValues = formatValues(initialDraft);
    return {
      ...(entry ? buildEditDraft(entry) : initialDraft),
      ...pickBy(
        parsedValues,
        (_value, name) => form.getValues(name) !== initialValues[name],
      ),
    };
  }

  return { form, selectBean, selectMethod, selectRecipe, buildDraft };
}
