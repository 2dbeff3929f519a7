import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelCard } from '../../components/passport/LevelCard';
import { LevelStampRow } from '../../components/passport/LevelStampRow';
import { MilesEventRow } from '../../components/passport/MilesEventRow';
import { MilesHistorySkeleton } from '../../components/passport/MilesHistorySkeleton';
import { MilesRules } from '../../components/passport/MilesRules';
import { GuestState } from '../../components/shell/GuestState';
import { PagedListFooter } from '../../components/shell/PagedListFooter';
import { ReadErrorBanner } from '../../components/shell/ReadErrorBanner';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useScreenContentInsets } from '../../components/ui/useScreenContentInsets';
import { VirtualList } from '../../components/ui/VirtualList';
import { useSession } from '../../hooks/auth/useSession';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useMilesHistory } from '../../hooks/passport/useMilesHistory';

export function MilesHistoryScreen() {
  const { t } = useTranslation(['passport', 'checkIn']);
  const navigation = useNavigation();
  const { userId, user } = useSession();
  const history = useMilesHistory();
  const { isRefreshing, onRefresh } = usePullToRefresh(history);
  const contentInsets = useScreenContentInsets();
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const header = <ScreenHeader title={t('history.title')} />;

  if (userId === null) {
    return (
      <Screen header={header}>
        <GuestState
          illustration="passport"
          title={t('history.emptyTitle')}
          message={t('invitation.guestMessage')}
          isCompact
        />
        <ListGroup title={t('history.howToEarn')}>
          <MilesRules />
        </ListGroup>
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <VirtualList
        data={history.data}
        keyExtractor={event => event.id}
        renderItem={({ item }) => <MilesEventRow event={item} />}
        ListHeaderComponent={
          user && (
            <Stack>
              {history.data && <ReadErrorBanner resource={history} />}
              <LevelCard miles={user.miles} />
              <SectionHeader title={t('history.levels')} />
              <LevelStampRow currentLevel={user.level} />
              <SectionHeader
                title={t('history.events')}
                action={{
                  label: t('history.howToEarn'),
                  onPress: () => setAreRulesOpen(true),
                }}
              />
            </Stack>
          )
        }
        ListEmptyComponent={
          <ResourceView
            resource={history}
            skeleton={user ? <ListSkeleton /> : <MilesHistorySkeleton />}
            isCompact={user !== undefined}
          >
            {() => (
              <EmptyState
                illustration="passport"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
                action={{
                  label: t('checkIn:checkIn'),
                  onPress: () => navigation.navigate('Scanner'),
                }}
                isCompact
              />
            )}
          </ResourceView>
        }
        ListFooterComponent={<PagedListFooter resource={history} />}
        onEndReached={history.loadMore.run}
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
        }
        contentContainerStyle={contentInsets}
      />
      <Sheet
        isOpen={areRulesOpen}
        onClose={() => setAreRulesOpen(false)}
        title={t('history.howToEarn')}
        gap="none"
      >
        <MilesRules />
      </Sheet>
    </Screen>
  );
}
