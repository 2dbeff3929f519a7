import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../hooks/forms/useFormSubmission';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submission: FormSubmission;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Stands before the submit button. */
  secondaryButton?: ReactNode;
  /** Stays in view while the fields scroll. */
  preview?: ReactNode;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  submission,
  submitLabel,
  secondaryButton,
  preview,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();

  return (
    <Screen
      gap="lg"
      header={
        <>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            navigationIcon="close"
          />
          {preview}
        </>
      }
      footer={
        <>
          <ErrorBanner message={submission.errorMessage} />
          <ButtonRow>
            {secondaryButton}
            <Button
              isExpanded
              label={submitLabel ?? t('save')}
              isBusy={submission.isSaving}
              onPress={submission.submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      {children}
    </Screen>
  );
}
