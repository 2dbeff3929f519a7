import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface PermissionDeniedStateProps {
  illustration: 'camera' | 'location' | 'notifications';
  title: string;
  /** Why the app asks. */
  message: string;
  onOpenSettings: () => void;
  /** How to continue without the permission. */
  alternativeAction?: ButtonAction;
  isCompact?: boolean;
}

export function PermissionDeniedState({
  onOpenSettings,
  alternativeAction,
  ...stateProps
}: PermissionDeniedStateProps) {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      {...stateProps}
      action={{
        label: t('openSettings'),
        icon: Settings,
        onPress: onOpenSettings,
      }}
      secondaryAction={alternativeAction}
    />
  );
}
