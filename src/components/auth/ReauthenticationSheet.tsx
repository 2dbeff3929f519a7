import { useTranslation } from 'react-i18next';
import { useReauthentication } from '../../hooks/auth/useReauthentication';
import { FormTextField } from '../forms/FormTextField';
import { ErrorBanner } from '../shell/ErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { CodeEntry } from './CodeEntry';
import { PASSWORD_INPUT_PROPS } from './inputProps';

interface ReauthenticationSheetProps {
  isOpen: boolean;
  contact: string;
  onReauthenticated: () => void;
  onClose: () => void;
}

export function ReauthenticationSheet({
  isOpen,
  contact,
  onReauthenticated,
  onClose,
}: ReauthenticationSheetProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { hasPassword, canUseCode, form, passwordSubmission, challenge } =
    useReauthentication(contact, onReauthenticated);
  const { sentCode, code, sending, verification } = challenge;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reauthentication.title')}
    >
      {sentCode ? (
        <>
          <AppText isMuted>{t('code.sentTo', { recipient: contact })}</AppText>
          <CodeEntry challenge={challenge} sentCode={sentCode} />
          <Button
            label={t('common:continue')}
            isBusy={verification.isRunning}
            onPress={() => verification.run(code)}
          />
        </>
      ) : (
        <>
          <AppText isMuted>
            {t('reauthentication.message', { contact })}
          </AppText>
          <ErrorBanner message={sending.errorMessage} />
          {hasPassword && (
            <>
              <FormTextField
                {...PASSWORD_INPUT_PROPS}
                control={form.control}
                name="password"
                label={t('password')}
                error={passwordSubmission.errorMessage}
                onSubmitEditing={passwordSubmission.run}
              />
              <Button
                label={t('common:continue')}
                isBusy={passwordSubmission.isRunning}
                onPress={passwordSubmission.run}
              />
            </>
          )}
          {canUseCode && (
            <Button
              variant={hasPassword ? 'text' : 'filled'}
              label={t('reauthentication.sendCode')}
              isBusy={sending.isRunning}
              onPress={() => sending.run(contact)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
