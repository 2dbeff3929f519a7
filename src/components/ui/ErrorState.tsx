import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isOffline,
  isCompact,
}: ErrorStateProps) {
  const { t } = useTranslation('common');
  const defaultTitle = isOffline ? t('offlineTitle') : t('errorTitle');

  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title ?? defaultTitle}
      message={message}
      action={{ label: t('retry'), icon: RefreshCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
