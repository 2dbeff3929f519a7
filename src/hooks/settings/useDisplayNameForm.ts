import { displayNameSchema } from '../../../domain/auth/schemas';
import { useUpdatePreferences } from '../auth/useUpdatePreferences';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useAction } from '../useAction';

export function useDisplayNameForm(displayName: string, onSaved: () => void) {
  const updatePreferences = useUpdatePreferences();
  const form = useSchemaForm(displayNameSchema, { displayName });
  const submitForm = form.handleSubmit(async changes => {
    await updatePreferences(changes);
    onSaved();
  });
  return {
    form,
    submission: useAction(() => submitForm(), { isErrorInline: true }),
  };
}
