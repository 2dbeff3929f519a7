import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';

interface ErrorBannerProps {
  /** Renders nothing while undefined. */
  message: string | undefined;
  onRetry?: () => void;
}

export function ErrorBanner({ message, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  if (!message) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon={CircleAlert}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
