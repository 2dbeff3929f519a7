import { millisecondsInSecond } from 'date-fns/constants';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../../domain/shared/formatDuration';
import type { IssuedCode } from '../../hooks/friends/useFriendCode';
import { useTickingTime } from '../../hooks/time/useTickingTime';
import type { Action } from '../../hooks/useAction';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';

interface IssuedCodeViewProps {
  issuedCode: IssuedCode;
  issueAction: Action<[]>;
  onShare: (code: string) => void;
}

export function IssuedCodeView({
  issuedCode,
  issueAction,
  onShare,
}: IssuedCodeViewProps) {
  const { t } = useTranslation(['friends', 'common']);
  const { formattedCode, issuedAt, validForMs } = issuedCode;
  const remainingMs = issuedAt + validForMs - useTickingTime(issuedAt);
  const isExpired = remainingMs <= 0;

  return (
    <>
      <AppText variant="bodyLarge" isMuted>
        {t('code.explanation')}
      </AppText>
      <Card tone={isExpired ? 'neutral' : 'secondary'} isHero>
        <AppText
          variant="headlineLarge"
          align="center"
          selectable
          style={[styles.code, isExpired && styles.expired]}
        >
          {formattedCode}
        </AppText>
        <ProgressBar progress={remainingMs / validForMs} color="secondary" />
        <AppText align="center">
          {isExpired
            ? t('code.expired')
            : t('code.expiresIn', {
                time: formatDuration(remainingMs / millisecondsInSecond),
              })}
        </AppText>
      </Card>
      {isExpired ? (
        <Button
          label={t('code.renew')}
          isBusy={issueAction.isRunning}
          onPress={issueAction.run}
        />
      ) : (
        <Button
          label={t('common:share')}
          icon={Share}
          onPress={() => onShare(formattedCode)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
  expired: { textDecorationLine: 'line-through' },
});
