import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../domain/beans/types';
import { WANT_RADII_KM } from '../../../domain/matching/types';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useWantedBean } from '../../hooks/matching/useWantedBean';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { PendingMark } from '../ui/PendingMark';

/** Shows and changes the alert radius. Renders nothing unless `bean` is marked Want. */
export function WantAlertCard({ bean }: { bean: Bean }) {
  const { t } = useTranslation('matching');
  const isOnline = useIsOnline();
  const { wantedBean, formatRadius, setRadius } = useWantedBean(bean);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getRadiusLabel = (radiusKm: number) =>
    t('want.within', { distance: formatRadius(radiusKm) });

  if (!wantedBean) {
    return null;
  }
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('want.alertTitle')}
          subtitle={getRadiusLabel(wantedBean.radiusKm)}
          leading={<IconTile icon={BellRing} tone="accent" size={40} />}
          trailing={
            wantedBean.isPending && !isOnline && <PendingMark isCompact />
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <NotificationPermissionBanner message={t('want.notificationsOff')} />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('want.alertTitle')}
        options={WANT_RADII_KM.map(value => ({
          value,
          label: getRadiusLabel(value),
        }))}
        value={wantedBean.radiusKm}
        onSelect={setRadius}
      />
    </>
  );
}
