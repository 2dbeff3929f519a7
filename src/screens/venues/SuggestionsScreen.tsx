import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import { GuestState } from '../../components/shell/GuestState';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { VenueSuggestionCard } from '../../components/venues/VenueSuggestionCard';
import { useUserId } from '../../hooks/auth/useUserId';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSuggestions } from '../../hooks/venues/useSuggestions';

export function SuggestionsScreen() {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const resource = useSuggestions();
  const refreshProps = usePullToRefresh(resource);
  const suggestAction = {
    label: t('suggest.title'),
    icon: MapPinPlus,
    onPress: () => navigation.navigate('SuggestVenue'),
  };

  return (
    <Screen
      {...refreshProps}
      header={<ScreenHeader title={t('suggestions.title')} />}
      footer={!!resource.data?.length && <Button {...suggestAction} />}
    >
      {isGuest ? (
        <GuestState
          illustration="map"
          title={t('suggestions.emptyTitle')}
          message={t('suggestions.guestMessage')}
        />
      ) : (
        <ResourceView resource={resource} skeleton={<ListSkeleton />}>
          {suggestions =>
            suggestions.length === 0 ? (
              <EmptyState
                illustration="map"
                title={t('suggestions.emptyTitle')}
                message={t('suggestions.emptyMessage')}
                action={suggestAction}
              />
            ) : (
              <>
                <ReadErrorBanner resource={resource} />
                {suggestions.map(suggestion => (
                  <VenueSuggestionCard
                    key={suggestion.id}
                    suggestion={suggestion}
                  />
                ))}
              </>
            )
          }
        </ResourceView>
      )}
    </Screen>
  );
}
