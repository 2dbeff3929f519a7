import { millisecondsInSecond } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../../domain/shared/formatDuration';
import type {
  CodeChallenge,
  SentCode,
} from '../../hooks/auth/useCodeChallenge';
import { useNow } from '../../hooks/time/useNow';
import { ErrorBanner } from '../shell/ErrorBanner';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { CodeField } from './CodeField';

interface CodeEntryProps {
  challenge: CodeChallenge;
  sentCode: SentCode;
}

export function CodeEntry({
  challenge: { code, enterCode, sending, codeError },
  sentCode,
}: CodeEntryProps) {
  const { t } = useTranslation('auth');
  const now = useNow(millisecondsInSecond);
  const remainingS = Math.ceil(
    (sentCode.resendAt - now) / millisecondsInSecond,
  );

  return (
    <Stack gap="lg">
      <CodeField
        label={t('code.label')}
        value={code}
        onChangeText={enterCode}
        error={codeError}
      />
      <ErrorBanner message={sending.errorMessage} />
      <Button
        variant="text"
        tone={remainingS > 0 ? 'neutral' : 'secondary'}
        size="small"
        label={
          remainingS > 0
            ? t('code.resendIn', { time: formatDuration(remainingS) })
            : t('code.resend')
        }
        isDisabled={remainingS > 0}
        isBusy={sending.isRunning}
        style={styles.resendButton}
        onPress={() => sending.run(sentCode.recipient)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The countdown must stay legible while the button is disabled.
  resendButton: { opacity: 1 },
});
