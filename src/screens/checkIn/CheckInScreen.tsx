import { useTranslation } from 'react-i18next';
import { CheckInProgress } from '../../components/checkIn/CheckInProgress';
import { GuestState } from '../../components/shell/GuestState';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useCheckInFailure } from '../../hooks/checkIn/useCheckInFailure';
import { useCodeCheckIn } from '../../hooks/checkIn/useCodeCheckIn';
import type { ScreenProps } from '../../navigation/types';

/** Opened by the scanner, and by the phone's own camera through the code's deep link. */
export function CheckInScreen({ route }: ScreenProps<'CheckIn'>) {
  const { t } = useTranslation('checkIn');
  const code = { ...route.params, version: Number(route.params.version) };
  const { isGuest, failureReason, retryCheckIn } = useCodeCheckIn(code);
  const describeFailure = useCheckInFailure(code.venueId, retryCheckIn);

  function renderContent() {
    if (isGuest) {
      return (
        <GuestState
          illustration="passport"
          title={t('guestTitle')}
          message={t('guestMessage')}
        />
      );
    }
    return failureReason ? (
      <EmptyState {...describeFailure(failureReason)} />
    ) : (
      <CheckInProgress />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('checkIn')} navigationIcon="close" />}
    >
      {renderContent()}
    </Screen>
  );
}
