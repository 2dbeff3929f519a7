import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/device/usePermission';
import { PermissionDeniedState } from '../ui/PermissionDeniedState';
import { Sheet } from '../ui/Sheet';

interface LocationDeniedSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onChooseCity: () => void;
}

export function LocationDeniedSheet({
  isOpen,
  onClose,
  onChooseCity,
}: LocationDeniedSheetProps) {
  const { t } = useTranslation(['map', 'venues']);
  const { status, openSettings } = usePermission('location');

  return (
    <Sheet
      isOpen={isOpen && status !== 'granted'}
      onClose={onClose}
      title={t('locate')}
    >
      <PermissionDeniedState
        isCompact
        illustration="location"
        title={t('location.offTitle')}
        message={t('location.message')}
        onOpenSettings={openSettings}
        alternativeAction={{
          label: t('venues:suggest.chooseCity'),
          onPress: onChooseCity,
        }}
      />
    </Sheet>
  );
}
