import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** Creates a form that holds values as typed; `handleSubmit` receives them parsed by `schema`. */
export function useSchemaForm<
  Schema extends AnyObjectSchema,
  Values extends FieldValues,
>(
  schema: Schema,
  defaultValues: Values,
): UseFormReturn<Values, unknown, InferType<Schema>> {
  return useForm<Values, unknown, InferType<Schema>>({
    resolver: yupResolver(schema as AnyObjectSchema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
