import { useTranslation } from 'react-i18next';
import { DialInBeanField } from '../../components/dialIn/DialInBeanField';
import { NextShotHeader } from '../../components/dialIn/NextShotHeader';
import { ShotFields } from '../../components/dialIn/ShotFields';
import { ShotHistory } from '../../components/dialIn/ShotHistory';
import { ShotSuggestionCard } from '../../components/dialIn/ShotSuggestionCard';
import { TargetCard } from '../../components/dialIn/TargetCard';
import { OfflineBanner } from '../../components/shell/OfflineBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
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
  const latestAttempt = attempts.at(-1);
  const { form, savedShotCount, isSaving, submitShot } = useShotForm(
    beanId,
    latestAttempt,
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
      <OfflineBanner />
      <DialInBeanField />
      {latestAttempt ? (
        <ShotSuggestionCard
          attempt={latestAttempt}
          shotNumber={attempts.length}
        />
      ) : (
        <TargetCard />
      )}
      <NextShotHeader form={form} />
      <ShotFields form={form} />
      <ResourceView
        resource={resource}
        skeleton={<ListSkeleton rowCount={2} />}
        isCompact
      >
        {() => <ShotHistory attempts={attempts} />}
      </ResourceView>
    </Screen>
  );
}
