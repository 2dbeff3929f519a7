import { useNavigation } from '@react-navigation/native';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useDismissWaitingPost } from '../../hooks/threads/useDismissWaitingPost';
import type { WaitingPost } from '../../hooks/threads/useWaitingPosts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ContextLink } from '../ui/ContextLink';
import { Row } from '../ui/Row';
import { PostContent } from './PostContent';
import { PostLayout } from './PostLayout';

interface WaitingPostCardProps extends WaitingPost {
  onReply: () => void;
}

export function WaitingPostCard({
  post,
  venue,
  onReply,
}: WaitingPostCardProps) {
  const { t } = useTranslation('threads');
  const navigation = useNavigation();
  const dismissAction = useDismissWaitingPost();

  return (
    <Card>
      <ContextLink
        label={venue.name}
        onPress={() =>
          navigation.navigate('Thread', { venueId: venue.id, postId: post.id })
        }
      />
      <PostLayout post={post} venue={venue}>
        <PostContent post={post} />
      </PostLayout>
      <Row justify="flex-end" isWrapping>
        <Button
          label={t('waiting.dismiss')}
          variant="text"
          size="small"
          isBusy={dismissAction.isRunning}
          onPress={() => dismissAction.run(post.id)}
        />
        <Button
          label={t('post.reply')}
          icon={Reply}
          variant="tonal"
          size="small"
          onPress={onReply}
        />
      </Row>
    </Card>
  );
}
