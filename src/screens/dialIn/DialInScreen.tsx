import { useTranslation } from 'react-i18next';
import { DialInAdvice } from '../../components/dialIn/DialInAdvice';
import { DialInBeanField } from '../../components/dialIn/DialInBeanField';
import { NextShotHeader } from '../../components/dialIn/NextShotHeader';
import { ShotFields } from '../../components/dialIn/ShotFields';
import { ShotHistory } from '../../components/dialIn/ShotHistory';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useDialInAttempts } from '../../hooks/dialIn/useDialInAttempts';
import { useDialInBean } from '../../hooks/dialIn/useDialInBean';
import { useShotForm } from '../../hooks/dialIn/useShotForm';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';

export function DialInScreen() {
  const { t } = useTranslation('dialIn');
  const { beanId } = useDialInBean();
  const resource = useDialInAttempts(beanId);
  const attempts = resource.data ?? [];
  const { form, savedShotCount, isSaving, submitShot } = useShotForm(
    beanId,
    attempts.at(-1),
  );
  const refreshProps = usePullToRefresh(resource);
  useDiscardGuard(form.formState.isDirty);

  // The key returns the scroll position to the top, where the new suggestion is.
  return (
    <Screen
      key={savedShotCount}
      {...refreshProps}
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button label={t('submit')} isBusy={isSaving} onPress={submitShot} />
      }
    >
      <ReadErrorBanner resource={resource} />
      <DialInBeanField />
      <DialInAdvice attempts={resource} />
      <NextShotHeader form={form} />
      <ShotFields form={form} />
      <ShotHistory attempts={attempts} />
    </Screen>
  );
}
