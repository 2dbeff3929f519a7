import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { personalBeanSchema } from '../../../domain/beans/schemas';
import type {
  PersonalBean,
  PersonalBeanInput,
} from '../../../domain/beans/types';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useSavePersonalBean } from '../beans/useSavePersonalBean';
import { useFormSubmission } from '../forms/useFormSubmission';
import { useSchemaForm } from '../forms/useSchemaForm';

export interface PersonalBeanEditorOptions {
  /** The bean to edit. Without one, the form creates a bean. */
  bean?: PersonalBean;
  initialName?: string;
  /** Returns the saved bean to the brew entry editor. */
  isForBrew?: boolean;
}

export type PersonalBeanFormState = ReturnType<
  typeof usePersonalBeanEditor
>['form'];

export function usePersonalBeanEditor({
  bean,
  initialName = '',
  isForBrew,
}: PersonalBeanEditorOptions) {
  const navigation = useNavigation();
  const savePersonalBean = useSavePersonalBean();
  const [beanId] = useState(() => bean?.id ?? createUuid());
  const form = useSchemaForm(personalBeanSchema, {
    name: bean?.name ?? initialName,
    roasterName: bean?.roasterName ?? '',
    origin: bean?.origin ?? null,
    process: bean?.process ?? null,
    roast: bean?.roast ?? null,
    notes: bean?.notes ?? [],
  });

  function returnToBrew(): void {
    navigation.navigate(
      'BrewEntryEditor',
      { addedBeanId: beanId },
      { pop: true, merge: true },
    );
  }

  const submission = useFormSubmission(
    form,
    async (input: PersonalBeanInput) => {
      await savePersonalBean(input, beanId);
    },
    { onSaved: isForBrew ? returnToBrew : undefined },
  );
  const submitAsUser = useRequireSignIn(() => submission.submitForm());

  return {
    form,
    // Validates first, so that a guest is not asked to sign in for input that cannot be saved.
    submission: {
      ...submission,
      submitForm: form.handleSubmit(() => submitAsUser()),
    },
  };
}
