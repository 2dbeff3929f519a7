import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Friend } from '../../../domain/friends/types';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useFriends } from '../../hooks/friends/useFriends';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useSharedRecipes } from '../../hooks/recipes/useSharedRecipes';
import { SPACING } from '../../theme/metrics';
import { OfflineBanner } from '../shell/OfflineBanner';
import { ResourceView } from '../shell/ResourceView';
import { Avatar } from '../ui/Avatar';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PullToRefresh } from '../ui/PullToRefresh';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { useScreenContentInsets } from '../ui/useScreenContentInsets';
import { VirtualList } from '../ui/VirtualList';
import { FriendActionSheet } from './FriendActionSheet';
import { FriendCodeActions } from './FriendCodeActions';
import { MyQrCard } from './MyQrCard';
import { PendingFriendList } from './PendingFriendList';
import { SharedRecipesSection } from './SharedRecipesSection';

/** The People screen's content for a signed-in user. The friends are the virtualized rows. */
export function PeopleList() {
  const { t } = useTranslation('friends');
  const { formatDate, formatNumber } = useFormatters();
  const contentInsets = useScreenContentInsets({ hasFooter: true });
  const friends = useFriends();
  const sharedRecipes = useSharedRecipes();
  const { isRefreshing, onRefresh } = usePullToRefresh(friends, sharedRecipes);
  const [selectedFriend, setSelectedFriend] = useState<Friend | null>(null);
  const friendCount = friends.data?.length ?? 0;

  function renderFriend({ item: friend }: { item: Friend }) {
    return (
      <ListRow
        leading={<Avatar name={friend.displayName} userId={friend.userId} />}
        title={friend.displayName}
        subtitle={t('list.since', { date: formatDate(friend.createdAt) })}
        trailing={<Icon icon={Ellipsis} isMuted />}
        hasChevron={false}
        onPress={() => setSelectedFriend(friend)}
      />
    );
  }

  return (
    <>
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
            <OfflineBanner />
            <MyQrCard />
            <PendingFriendList />
            <FriendCodeActions />
            {friendCount > 0 && (
              <SharedRecipesSection resource={sharedRecipes} />
            )}
            <SectionHeader
              title={t('list.title')}
              detail={friendCount > 0 ? formatNumber(friendCount) : undefined}
            />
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
      />
      <FriendActionSheet
        friend={selectedFriend}
        onClose={() => setSelectedFriend(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
