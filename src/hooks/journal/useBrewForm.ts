import { pickBy } from 'es-toolkit';
import { useState } from 'react';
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
  BrewSetup,
} from '../../../domain/journal/types';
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
    const backdatedAt =
      localDate &&
      getWallClockTime({ localDate, localTime: BACKDATED_LOCAL_TIME });
    return {
      ...buildInitialSetup(entries, prefill, user),
      rating: 0,
      notes: '',
      brewedAt: backdatedAt || Date.now(),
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

  /** In a new entry, the fields that the user has not changed follow the last brew with that bean and method. */
  function selectBeanOrMethod(
    selection: Partial<Pick<BrewSetup, 'beanId' | 'beanName' | 'method'>>,
  ): void {
    const { beanId, beanName, method } = { ...form.getValues(), ...selection };
    form.setValue('beanId', beanId, { shouldDirty: true });
    form.setValue('beanName', beanName, { shouldDirty: true });
    form.setValue('method', method, { shouldDirty: true });
    const hasPrefilledAmounts =
      prefill.doseG !== undefined && selection.method === undefined;
    if (entry || hasPrefilledAmounts) {
      return;
    }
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

  return { form, selectBeanOrMethod, buildDraft };
}
