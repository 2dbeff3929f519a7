import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AuthIntro } from './AuthIntro';

interface AuthFormScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  submission: Action<[]>;
  children: ReactNode;
}

export function AuthFormScreen({
  title,
  message,
  submitLabel,
  submission,
  children,
}: AuthFormScreenProps) {
  return (
    <Screen
      gap="lg"
      header={<ScreenHeader />}
      footer={
        <Button
          label={submitLabel}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <AuthIntro title={title} message={message} />
      <ErrorBanner message={submission.errorMessage} onRetry={submission.run} />
      {children}
    </Screen>
  );
}
