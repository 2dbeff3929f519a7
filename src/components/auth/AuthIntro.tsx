import { AppText } from '../ui/AppText';
import { Stack } from '../ui/Stack';

export function AuthIntro({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <Stack gap="sm">
      <AppText role="heading" variant="headlineLarge">
        {title}
      </AppText>
      <AppText variant="bodyLarge" isMuted>
        {message}
      </AppText>
    </Stack>
  );
}
