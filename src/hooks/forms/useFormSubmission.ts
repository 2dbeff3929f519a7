import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAction } from '../useAction';
import { useDiscardGuard } from './useDiscardGuard';

export interface FormSubmission {
  submitForm(): void;
  isSaving: boolean;
  errorMessage: string | undefined;
  /** Leaves without asking about unsaved changes, and shows `message`. */
  closeForm(message: string): void;
}

interface SubmissionOptions {
  /** Defaults to "Saved". */
  successMessage?: string;
  /** Replaces going back with `successMessage`. */
  onSaved?: () => void;
}

/** Validates and saves a full-screen form, then leaves it. Leaving it changed asks first. */
export function useFormSubmission<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  saveValues: (values: Parsed) => Promise<void>,
  { successMessage, onSaved }: SubmissionOptions = {},
): FormSubmission & { allowLeaving(): void } {
  const { t } = useTranslation(['common', 'app']);
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const { isDirty, errors } = form.formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  function closeForm(message: string): void {
    allowLeaving();
    navigation.goBack();
    showSnackbar({ message });
  }

  const saveAction = useAction(
    async (values: Parsed) => {
      await saveValues(values);
      if (onSaved) {
        allowLeaving();
        onSaved();
      } else {
        closeForm(successMessage ?? t('saved'));
      }
    },
    { isErrorInline: true },
  );

  return {
    submitForm: form.handleSubmit(values => saveAction.run(values)),
    isSaving: saveAction.isRunning,
    errorMessage:
      Object.keys(errors).length > 0
        ? t('app:errors.invalidInput')
        : saveAction.errorMessage,
    closeForm,
    allowLeaving,
  };
}
