import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  StateIllustration,
  type StateIllustrationName,
} from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Stack } from '../ui/Stack';
import { StepProgress } from '../ui/StepProgress';
import { BenefitList, type Benefit } from './BenefitList';

const STEP_COUNT = 3;
const ILLUSTRATION_HEIGHT_RATIO = 0.21;

interface OnboardingStepProps {
  stepIndex: number;
  illustration: StateIllustrationName;
  title: string;
  benefits: readonly Benefit[];
  /** The buttons. */
  children: ReactNode;
}

export function OnboardingStep({
  stepIndex,
  illustration,
  title,
  benefits,
  children,
}: OnboardingStepProps) {
  const { height } = useWindowDimensions();

  return (
    <Screen
      gap="xl"
      header={
        <ScreenHeader>
          <StepProgress stepIndex={stepIndex} stepCount={STEP_COUNT} hasLabel />
        </ScreenHeader>
      }
      footer={<Stack gap="xs">{children}</Stack>}
    >
      <Stack align="center" gap="lg">
        <StateIllustration
          name={illustration}
          size={height * ILLUSTRATION_HEIGHT_RATIO}
        />
        <AppText role="heading" variant="headlineLarge" align="center">
          {title}
        </AppText>
      </Stack>
      <BenefitList benefits={benefits} />
    </Screen>
  );
}
