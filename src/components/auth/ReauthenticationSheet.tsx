import { useTranslation } from 'react-i18next';
import type { SignInMethods } from '../../api/authMethods';
import { useReauthentication } from '../../hooks/auth/useReauthentication';
import { FormTextField } from '../forms/FormTextField';
import { ErrorBanner } from '../shell/ErrorBanner';
import { ResourceView } from '../shell/ResourceView';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { SkeletonGroup } from '../ui/SkeletonGroup';
import { CodeEntry } from './CodeEntry';
import { PASSWORD_INPUT_PROPS } from './inputProps';

interface ReauthenticationSheetProps {
  contact: string;
  onReauthenticated: () => void;
  onClose: () => void;
}

/** Open while it is mounted, so that a typed password does not outlast it. */
export function ReauthenticationSheet({
  contact,
  onReauthenticated,
  onClose,
}: ReauthenticationSheetProps) {
  const { t } = useTranslation(['auth', 'common']);
  const { methods, form, passwordSubmission, challenge } = useReauthentication(
    contact,
    onReauthenticated,
  );
  const { sentCode, code, sending, verification } = challenge;

  function renderMethods({ hasPassword, isEmailVerified }: SignInMethods) {
    // A code for an unverified address would revoke this session along with the password.
    const canUseCode = !hasPassword || isEmailVerified;

    return (
      <>
        <AppText isMuted>{t('reauthentication.message', { contact })}</AppText>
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
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('reauthentication.title')}>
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
        <ResourceView
          resource={methods}
          isCompact
          skeleton={
            <SkeletonGroup>
              <Skeleton width="80%" height={16} />
              <Skeleton height={52} radius="field" />
              <Skeleton height={52} radius="full" />
            </SkeletonGroup>
          }
        >
          {renderMethods}
        </ResourceView>
      )}
    </Sheet>
  );
}
