import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { Banner } from '../ui/Banner';

/** Says why a venue is not on the map. Renders nothing for a vetted one. */
export function VenueStatusBanner({
  venue: { status, rejectionReason },
}: {
  venue: Venue;
}) {
  const { t } = useTranslation('venues');

  if (status === 'vetted') {
    return null;
  }
  if (status === 'closed') {
    return <Banner tone="secondary" icon={Info} message={t('closedNotice')} />;
  }
  return (
    <Banner
      tone="secondary"
      icon={Info}
      title={t(`suggestions.statuses.${status}`)}
      message={rejectionReason ?? t('unlistedNotice')}
    />
  );
}
