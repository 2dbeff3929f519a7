import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AuthIntro, type AuthIntroProps } from './AuthIntro';

interface AuthFormScreenProps extends AuthIntroProps {
  submitLabel: string;
  submission: Action<[]>;
  children: ReactNode;
}

export function AuthFormScreen({
  submitLabel,
  submission,
  children,
  ...introProps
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
      <AuthIntro {...introProps} />
      <ErrorBanner message={submission.errorMessage} onRetry={submission.run} />
      {children}
    </Screen>
  );
}
