import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDismissWaitingPost } from '../../hooks/threads/useDismissWaitingPost';
import type { WaitingPost } from '../../hooks/threads/useWaitingPosts';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ContextLink } from '../ui/ContextLink';
import { PostContent } from './PostContent';
import { PostLayout } from './PostLayout';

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
  const styles = useStyles();
  const navigation = useNavigation();
  const dismissAction = useDismissWaitingPost();

  return (
    <Card style={isReplyTarget && styles.replyTarget}>
      <ContextLink
        label={venue.name}
        onPress={() =>
          navigation.navigate('Thread', { venueId: venue.id, postId: post.id })
        }
      />
      <PostLayout post={post} venue={venue}>
        <PostContent post={post} />
      </PostLayout>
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
          variant="tonal"
          size="small"
          onPress={onReply}
        />
      </ButtonRow>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  replyTarget: { borderColor: colors.primary },
}));
