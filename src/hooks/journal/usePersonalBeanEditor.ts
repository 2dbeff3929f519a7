import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { personalBeanSchema } from '../../../domain/beans/schemas';
import type {
  PersonalBean,
  PersonalBeanInput,
} from '../../../domain/beans/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useSavePersonalBean } from '../beans/useSavePersonalBean';
import { useDiscardGuard } from '../forms/useDiscardGuard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';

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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const savePersonalBean = useSavePersonalBean();
  const form = useSchemaForm(personalBeanSchema, {
    name: bean?.name ?? initialName,
    roasterName: bean?.roasterName ?? '',
    origin: bean?.origin ?? null,
    process: bean?.process ?? null,
    roast: bean?.roast ?? null,
    notes: bean?.notes ?? [],
  });
  const { allowLeaving } = useDiscardGuard(form.formState.isDirty);

  const saveAction = useAction(
    async (input: PersonalBeanInput) => {
      const addedBeanId = await savePersonalBean(input, bean?.id);
      allowLeaving();
      if (isForBrew) {
        navigation.navigate(
          'BrewEntryEditor',
          { addedBeanId },
          { pop: true, merge: true },
        );
      } else {
        navigation.goBack();
        showSnackbar({ message: t('saved') });
      }
    },
    { isErrorInline: true },
  );
  const saveValues = useRequireSignIn((_user, input: PersonalBeanInput) =>
    saveAction.run(input),
  );

  return {
    form,
    saveAction,
    submitForm: form.handleSubmit(input => saveValues(input)),
  };
}
