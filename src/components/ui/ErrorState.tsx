import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  isOffline,
  isCompact,
}: ErrorStateProps) {
  const { t } = useTranslation('common');

  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={message}
      action={{ label: t('retry'), icon: RefreshCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
