import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ThreadPost } from '../../../domain/threads/types';
import { useUserId } from '../../hooks/auth/useUserId';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { PostTimestamp } from './PostTimestamp';

interface PostHeaderProps {
  post: ThreadPost;
  onOpenMenu?: (post: ThreadPost) => void;
}

export function PostHeader({ post, onOpenMenu }: PostHeaderProps) {
  const { t } = useTranslation(['threads', 'common']);
  const userId = useUserId();

  function getAuthorLabel(): string {
    if (post.authorId === null || post.authorName === null) {
      return t('post.deletedUser');
    }
    return post.authorId === userId && !post.isOwner
      ? t('post.you')
      : post.authorName;
  }

  return (
    <Row align="flex-start">
      <Row isWrapping isExpanded style={styles.details}>
        <AppText variant="labelLarge" numberOfLines={2}>
          {getAuthorLabel()}
        </AppText>
        {post.isOwner && (
          <Tag
            label={t('post.owner')}
            icon={BadgeCheck}
            tone="primary"
            variant="filled"
          />
        )}
        {post.parentId === null && <PostTimestamp post={post} />}
      </Row>
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          label={t('common:moreActions')}
          variant="text"
          size={40}
          onPress={() => onOpenMenu(post)}
          style={styles.menuButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { minHeight: 24, rowGap: SPACING.xxs },
  menuButton: { margin: -SPACING.sm },
});
