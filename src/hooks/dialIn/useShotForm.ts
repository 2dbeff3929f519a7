import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { InferType } from 'yup';
import type { User } from '../../../domain/auth/types';
import { shotSchema } from '../../../domain/dialIn/shotSchema';
import { suggestDialIn } from '../../../domain/dialIn/suggestDialIn';
import type { DialInAttempt, ShotTaste } from '../../../domain/dialIn/types';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useFormatters } from '../i18n/useFormatters';
import { useAction } from '../useAction';
import { useLatestCallback } from '../useLatestCallback';
import { useAttemptWrites } from './useAttemptWrites';
import { useShotLabels } from './useShotLabels';

const DEFAULT_DOSE_G = 18;
const DEFAULT_YIELD_G = 36;

type ShotFormValues = Record<
  'doseG' | 'yieldG' | 'timeS' | 'grindSetting',
  string
> & { taste: ShotTaste | null };

export type ShotForm = ReturnType<typeof useShotForm>['form'];

/** The form for the next shot, prefilled from `latestAttempt` and its suggestion. */
export function useShotForm(
  beanId: string | null,
  latestAttempt: DialInAttempt | undefined,
) {
  const { formatInputNumber } = useFormatters();
  const { saveAttempt } = useAttemptWrites();
  const { describeSuggestion } = useShotLabels();
  const [savedShotCount, setSavedShotCount] = useState(0);

  function buildFormValues(attempt: DialInAttempt | undefined): ShotFormValues {
    return {
      doseG: formatInputNumber(attempt?.doseG ?? DEFAULT_DOSE_G),
      yieldG: formatInputNumber(
        attempt ? suggestDialIn(attempt).targetYieldG : DEFAULT_YIELD_G,
      ),
      grindSetting: attempt?.grindSetting ?? '',
      timeS: '',
      taste: null,
    };
  }

  const form = useSchemaForm(shotSchema, buildFormValues(latestAttempt));
  const { isDirty } = form.formState;
  const prefillUnchangedForm = useLatestCallback(() => {
    if (!isDirty) {
      form.reset(buildFormValues(latestAttempt));
    }
  });
  useEffect(prefillUnchangedForm, [latestAttempt?.id, prefillUnchangedForm]);

  const saveAction = useAction(
    async (user: User, shot: InferType<typeof shotSchema>) => {
      const attempt: DialInAttempt = {
        ...shot,
        id: createUuid(),
        userId: user.id,
        beanId,
        suggestion: suggestDialIn(shot).action,
        brewEntryId: null,
        createdAt: Date.now(),
      };
      await saveAttempt(attempt);
      Keyboard.dismiss();
      form.reset(buildFormValues(attempt));
      setSavedShotCount(count => count + 1);
      AccessibilityInfo.announceForAccessibility(
        describeSuggestion(shot).title,
      );
    },
  );
  const saveShot = useRequireSignIn(saveAction.run);

  return {
    form,
    savedShotCount,
    isSaving: saveAction.isRunning,
    submitShot: form.handleSubmit(shot => saveShot(shot)),
  };
}
