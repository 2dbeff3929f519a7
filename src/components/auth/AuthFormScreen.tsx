import type { ReactNode } from 'react';
import type { Action } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AuthErrorBanner } from './AuthErrorBanner';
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
        <>
          <AuthErrorBanner failure={submission} onRetry={submission.run} />
          <Button
            label={submitLabel}
            isBusy={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      <AuthIntro {...introProps} />
      {children}
    </Screen>
  );
}
