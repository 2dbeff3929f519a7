import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { useLatestCallback } from '../useLatestCallback';
import { useSchemaForm } from './useSchemaForm';

/**
 * A `useSchemaForm` that follows `currentValues` until the user edits it, so that a form opened
 * on a stored copy does not save that copy over the server's newer values.
 */
export function useLiveSchemaForm<
  Schema extends AnyObjectSchema,
  Values extends FieldValues,
>(schema: Schema, currentValues: Values) {
  const form = useSchemaForm(schema, currentValues);
  const { isDirty, defaultValues } = form.formState;
  const isOutdated = !isDirty && !isEqual(defaultValues, currentValues);
  const resetForm = useLatestCallback(() => form.reset(currentValues));

  useEffect(() => {
    if (isOutdated) {
      resetForm();
    }
  }, [isOutdated, resetForm]);

  return form;
}
