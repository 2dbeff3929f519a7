import { useTranslation } from 'react-i18next';
import {
  REQUIRED_MESSAGE,
  type ValidationMessage,
} from '../../../domain/shared/fieldSchemas';
import { useFormatters } from '../i18n/useFormatters';

type GetValidationMessage = (
  error: { message?: unknown } | undefined,
  fieldLabel: string,
) => string | undefined;

/** Returns a function that translates a form field's error, naming the field and its limit. */
export function useValidationMessage(): GetValidationMessage {
  const { t } = useTranslation('validation');
  const { formatNumber } = useFormatters();

  return (error, field) => {
    if (!error?.message) {
      return undefined;
    }
    // A string is one of yup's own English messages, for a missing or mistyped value.
    const { code, limit } =
      typeof error.message === 'string'
        ? REQUIRED_MESSAGE
        : (error.message as ValidationMessage);
    return t(code, {
      field,
      limit: typeof limit === 'number' ? formatNumber(limit) : limit,
      defaultValue: t('required', { field }),
    });
  };
}
