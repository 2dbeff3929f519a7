import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../domain/shared/formatDuration';
import type {
  CodeChallenge,
  SentCode,
} from '../../hooks/auth/useCodeChallenge';
import { useNow } from '../../hooks/time/useNow';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { TextField } from '../ui/TextField';

interface CodeEntryProps {
  challenge: CodeChallenge;
  sentCode: SentCode;
}

export function CodeEntry({
  challenge: { code, enterCode, sending, verification },
  sentCode,
}: CodeEntryProps) {
  const { t } = useTranslation('auth');
  const now = useNow(millisecondsInSecond);
  const remainingS = Math.ceil(
    (sentCode.resendAt - now) / millisecondsInSecond,
  );

  return (
    <Stack gap="sm">
      <TextField
        label={t('code.label')}
        value={code}
        onChangeText={enterCode}
        error={verification.errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorBanner message={sending.errorMessage} />
      <Button
        variant="text"
        size="small"
        label={
          remainingS > 0
            ? t('code.resendIn', { time: formatDuration(remainingS) })
            : t('code.resend')
        }
        isDisabled={remainingS > 0}
        isBusy={sending.isRunning}
        onPress={() => sending.run(sentCode.recipient)}
      />
    </Stack>
  );
}
