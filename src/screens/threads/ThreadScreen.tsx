import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyThread } from '../../components/threads/EmptyThread';
import { PostComposer } from '../../components/threads/PostComposer';
import { PostMenu } from '../../components/threads/PostMenu';
import { ThreadHeader } from '../../components/threads/ThreadHeader';
import { ThreadList } from '../../components/threads/ThreadList';
import { ThreadSkeleton } from '../../components/threads/ThreadSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { ReconnectingPill } from '../../components/ui/ReconnectingPill';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useThreadScreen } from '../../hooks/threads/useThreadScreen';
import { useVenue } from '../../hooks/venues/useVenue';
import type { ScreenProps } from '../../navigation/types';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { venueId, postId } = route.params;
  const { t } = useTranslation(['threads', 'common']);
  const navigation = useNavigation();
  const venue = useVenue(venueId).data;
  const { thread, filter, menuPost, ...controls } = useThreadScreen(
    venueId,
    postId,
  );

  if (venue === null) {
    return (
      <Screen header={<ScreenHeader title={t('title')} />}>
        <EmptyState
          illustration="thread"
          title={t('unavailable')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const isReconnecting =
    thread.rows.data !== undefined && thread.rows.errorReason !== undefined;

  return (
    <Screen
      layout="list"
      header={
        <ThreadHeader
          venue={venue}
          filter={filter}
          isLinkedPostMissing={thread.pages.isLinkedPostMissing}
          onChangeFilter={controls.changeFilter}
        />
      }
      footer={
        <>
          {isReconnecting && <ReconnectingPill />}
          {venue?.status === 'vetted' && (
            <PostComposer
              venue={venue}
              draftKey={venueId}
              posts={controls.posts}
              inputRef={controls.inputRef}
              onSent={controls.revealSentPost}
            />
          )}
        </>
      }
    >
      <ResourceView
        resource={thread.rows}
        skeleton={<ThreadSkeleton postCount={4} hasGutter />}
      >
        {rows =>
          rows.length === 0 && thread.pages.olderCursor === null ? (
            <EmptyThread
              isFiltered={filter !== 'all'}
              onClearFilter={() => controls.changeFilter('all')}
            />
          ) : (
            <ThreadList
              key={controls.listKey}
              rows={rows}
              pages={thread.pages}
              venue={venue}
              linkedPostId={postId}
              sentPostId={controls.sentPostId}
              onReply={controls.startReply}
              onOpenMenu={controls.setMenuPost}
            />
          )
        }
      </ResourceView>
      {menuPost && (
        <PostMenu
          post={menuPost}
          onClose={() => controls.setMenuPost(null)}
          onEdit={controls.startEdit}
          onDelete={controls.confirmDeletion}
        />
      )}
    </Screen>
  );
}
