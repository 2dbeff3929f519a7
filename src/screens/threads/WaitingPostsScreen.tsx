import { useTranslation } from 'react-i18next';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { GuestState } from '../../components/shell/GuestState';
import { ResourceList } from '../../components/shell/ResourceList';
import { EmptyWaitingPosts } from '../../components/threads/EmptyWaitingPosts';
import { PostComposer } from '../../components/threads/PostComposer';
import { WaitingPostCard } from '../../components/threads/WaitingPostCard';
import { QueueSkeleton } from '../../components/ui/QueueSkeleton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useUserId } from '../../hooks/auth/useUserId';
import { useWaitingPosts } from '../../hooks/threads/useWaitingPosts';
import { useWaitingReply } from '../../hooks/threads/useWaitingReply';

export function WaitingPostsScreen() {
  const { t } = useTranslation('threads');
  const userId = useUserId();
  const waitingPosts = useWaitingPosts();
  const { target, startReply, cancelReply, finishReply } = useWaitingReply();
  const count = waitingPosts.data?.length ?? 0;
  const header = (
    <ScreenHeader
      title={t('waiting.title')}
      subtitle={count > 0 ? t('postCount', { count }) : undefined}
    />
  );

  if (!userId) {
    return (
      <Screen header={header}>
        <GuestState
          illustration="business"
          title={t('waiting.guestTitle')}
          message={t('waiting.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      layout="list"
      header={header}
      footer={
        target && (
          <PostComposer
            key={target.post.id}
            venue={target.venue}
            draftKey={target.post.id}
            posts={[target.post]}
            autoFocus
            onSent={finishReply}
            onCancel={cancelReply}
          />
        )
      }
    >
      <ResourceList
        resource={waitingPosts}
        getKey={({ post }) => post.id}
        renderItem={waitingPost => (
          <WaitingPostCard
            {...waitingPost}
            isReplyTarget={waitingPost.post.id === target?.post.id}
            onReply={() => startReply(waitingPost)}
          />
        )}
        header={<NotificationPermissionBanner />}
        skeleton={<QueueSkeleton />}
        emptyState={<EmptyWaitingPosts />}
      />
    </Screen>
  );
}
