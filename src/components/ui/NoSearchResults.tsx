import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoSearchResults({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      illustration="search"
      title={t('noResults')}
      action={{ label: t('clearSearch'), onPress: onClear }}
      isCompact
    />
  );
}
