import { useTranslation } from 'react-i18next';
import { displayNameSchema } from '../../../domain/auth/schemas';
import { useSnackbar } from '../../context/SnackbarContext';
import { useUpdatePreferences } from '../auth/useUpdatePreferences';
import { useConfirmDiscard } from '../forms/useConfirmDiscard';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';

export function useDisplayNameForm(displayName: string, onClose: () => void) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const updatePreferences = useUpdatePreferences();
  const form = useSchemaForm(displayNameSchema, { displayName });
  const { isDirty } = form.formState;

  const submitForm = form.handleSubmit(async changes => {
    await updatePreferences(changes);
    onClose();
    showSnackbar({ message: t('saved') });
  });

  async function closeForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return {
    form,
    submission: useAction(() => submitForm(), { isErrorInline: true }),
    closeForm,
  };
}
