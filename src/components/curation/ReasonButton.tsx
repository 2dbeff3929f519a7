import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_REASON_LENGTH,
  reasonSchema,
} from '../../../domain/curation/schemas';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../utils/joinDetails';
import { FormTextField } from '../forms/FormTextField';
import { ErrorBanner } from '../shell/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface ReasonButtonProps {
  label: string;
  /** Names the item in the sheet, which covers it, and for screen readers. */
  subject: string;
  size?: 'large' | 'small';
  isDisabled?: boolean;
  onSubmit: (reason: string) => Promise<void>;
}

/** Asks for the reason of a rejection or a revocation. The typed text outlasts closing the sheet. */
export function ReasonButton({
  label,
  subject,
  size = 'small',
  isDisabled,
  onSubmit,
}: ReasonButtonProps) {
  const { t } = useTranslation('curation');
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useSchemaForm(reasonSchema, { reason: '' });
  const sendAction = useAction(
    async (reason: string) => {
      await onSubmit(reason);
      setIsOpen(false);
    },
    { isErrorInline: true },
  );

  return (
    <>
      <Button
        variant="outlined"
        size={size}
        label={label}
        accessibilityLabel={joinDetails(label, subject)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={
          <>
            <ErrorBanner message={sendAction.errorMessage} />
            <Button
              tone="error"
              label={label}
              isBusy={sendAction.isRunning}
              onPress={handleSubmit(({ reason }) => sendAction.run(reason))}
            />
          </>
        }
      >
        <AppText variant="titleMedium">{subject}</AppText>
        <FormTextField
          control={control}
          name="reason"
          label={t('reason')}
          hint={t('reasonHint')}
          characterLimit={MAX_REASON_LENGTH}
          multiline
        />
      </Sheet>
    </>
  );
}
