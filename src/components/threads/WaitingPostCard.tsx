import { useNavigation } from '@react-navigation/native';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useDismissWaitingPost } from '../../hooks/threads/useDismissWaitingPost';
import type { WaitingPost } from '../../hooks/threads/useWaitingPosts';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { VenueThumbnail } from '../venues/VenueThumbnail';
import { PostContent } from './PostContent';
import { PostLayout } from './PostLayout';
import { ThreadQueueCard } from './ThreadQueueCard';

interface WaitingPostCardProps extends WaitingPost {
  /** Whether the open composer replies to this post. */
  isReplyTarget: boolean;
  onReply: () => void;
}

export function WaitingPostCard({
  post,
  venue,
  isReplyTarget,
  onReply,
}: WaitingPostCardProps) {
  const { t } = useTranslation('threads');
  const navigation = useNavigation();
  const dismissAction = useDismissWaitingPost();

  return (
    <ThreadQueueCard
      isSelected={isReplyTarget}
      header={
        <ListRow
          leading={<VenueThumbnail venue={venue} size={48} />}
          title={venue.name}
          subtitle={t('title')}
          onPress={() =>
            navigation.navigate('Thread', {
              venueId: venue.id,
              postId: post.id,
            })
          }
        />
      }
    >
      <Card tone="neutral" padding="md">
        <PostLayout post={post} venue={venue}>
          <PostContent post={post} />
        </PostLayout>
      </Card>
      {/* The composer takes over from these actions. */}
      {!isReplyTarget && (
        <ButtonRow>
          <Button
            label={t('waiting.dismiss')}
            variant="outlined"
            size="small"
            isBusy={dismissAction.isRunning}
            onPress={() => dismissAction.run(post.id)}
          />
          <Button
            label={t('post.reply')}
            icon={Reply}
            size="small"
            onPress={onReply}
          />
        </ButtonRow>
      )}
    </ThreadQueueCard>
  );
}
