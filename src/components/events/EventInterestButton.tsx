import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import type { CoffeeEvent } from '../../../domain/events/types';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useEventInterest } from '../../hooks/events/useEventInterests';
import { Button } from '../ui/Button';
import { PendingMark } from '../ui/PendingMark';

export function EventInterestButton({ event }: { event: CoffeeEvent }) {
  const { t } = useTranslation('events');
  const isOnline = useIsOnline();
  const { interest, setIsInterested } = useEventInterest(event);

  if (!interest) {
    return (
      <Button
        icon={Star}
        label={t('markInterested')}
        onPress={() => setIsInterested(true)}
      />
    );
  }
  return (
    <>
      {interest.isPending && !isOnline && <PendingMark />}
      <Button
        variant="tonal"
        tone="tertiary"
        icon={Check}
        label={t('isInterested')}
        onPress={() => setIsInterested(false)}
      />
    </>
  );
}
