import {
  StateIllustration,
  type StateIllustrationName,
} from '../artwork/StateIllustration';
import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

export interface AuthIntroProps {
  illustration: StateIllustrationName;
  title: string;
  message: string;
}

export function AuthIntro({ illustration, title, message }: AuthIntroProps) {
  return (
    <Stack gap="sm" align="center">
      <StateIllustration name={illustration} size={96} />
      <AppText role="heading" variant="headlineLarge" align="center">
        {title}
      </AppText>
      <AppText variant="bodyLarge" isMuted align="center">
        {message}
      </AppText>
    </Stack>
  );
}
