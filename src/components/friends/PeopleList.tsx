import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Friend } from '../../../domain/friends/types';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useFriends } from '../../hooks/friends/useFriends';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useSharedRecipes } from '../../hooks/recipes/useSharedRecipes';
import { SPACING } from '../../theme/metrics';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PullToRefresh } from '../ui/PullToRefresh';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { useScreenContentInsets } from '../ui/useScreenContentInsets';
import { VirtualList } from '../ui/VirtualList';
import { FriendCodeActions } from './FriendCodeActions';
import { FriendRow } from './FriendRow';
import { MyQrCard } from './MyQrCard';
import { PendingFriendList } from './PendingFriendList';
import { SharedRecipesSection } from './SharedRecipesSection';

/** The key keeps a row's busy state from passing to the friend who recycles its cell. */
function renderFriend({ item: friend }: { item: Friend }) {
  return <FriendRow key={friend.userId} friend={friend} />;
}

/** The People screen's content for a signed-in user. The friends are the virtualized rows. */
export function PeopleList() {
  const { t } = useTranslation('friends');
  const { formatNumber } = useFormatters();
  const contentInsets = useScreenContentInsets({ hasFooter: true });
  const friends = useFriends();
  const sharedRecipes = useSharedRecipes();
  const { isRefreshing, onRefresh } = usePullToRefresh(friends, sharedRecipes);
  const friendCount = friends.data?.length ?? 0;

  return (
    <VirtualList
      data={friends.data ?? []}
      renderItem={renderFriend}
      keyExtractor={friend => friend.userId}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={onRefresh} />
      }
      ListHeaderComponent={
        <Stack style={styles.header}>
          {friends.data && <ReadErrorBanner resource={friends} />}
          <MyQrCard />
          <FriendCodeActions />
          <SectionHeader
            title={t('list.title')}
            detail={friendCount > 0 ? formatNumber(friendCount) : undefined}
          />
          <PendingFriendList />
        </Stack>
      }
      ListEmptyComponent={
        <ResourceView
          resource={friends}
          skeleton={<ListSkeleton rowCount={3} />}
          isCompact
        >
          {() => (
            <EmptyState
              illustration="friends"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              isCompact
            />
          )}
        </ResourceView>
      }
      ListFooterComponent={
        friendCount > 0 ? (
          <Stack style={styles.footer}>
            <SharedRecipesSection resource={sharedRecipes} />
          </Stack>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
