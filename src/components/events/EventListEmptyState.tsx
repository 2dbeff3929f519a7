import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { EventListScope } from '../../hooks/events/useEventList';
import { EmptyState } from '../ui/EmptyState';

interface EventListEmptyStateProps {
  scope: EventListScope;
  hasFilter: boolean;
  onClearFilter: () => void;
  onShowAll: () => void;
}

export function EventListEmptyState({
  scope,
  hasFilter,
  onClearFilter,
  onShowAll,
}: EventListEmptyStateProps) {
  const { t } = useTranslation(['events', 'common', 'checkIn']);
  const navigation = useNavigation();

  if (hasFilter) {
    return (
      <EmptyState
        illustration="search"
        title={t('common:noResults')}
        action={{ label: t('common:clearFilters'), onPress: onClearFilter }}
      />
    );
  }
  if (scope === 'interested') {
    return (
      <EmptyState
        illustration="events"
        title={t('noInterests.title')}
        message={t('noInterests.message')}
        action={{ label: t('allEvents'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      illustration="events"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('checkIn:openMap'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );
}
