import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import type { ThreadRow } from '../../../domain/threads/buildThreadRows';
import type { ThreadPost } from '../../../domain/threads/types';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { AppText } from '../ui/AppText';
import { PendingMark } from '../ui/PendingMark';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { PostHeader } from './PostHeader';
import { PostTimestamp } from './PostTimestamp';

interface PostContentProps {
  post: ThreadRow['post'];
  /** Truncates the text. Without it the text is whole and selectable. */
  maxLineCount?: number;
  onOpenMenu?: (post: ThreadPost) => void;
}

export function PostContent({
  post,
  maxLineCount,
  onOpenMenu,
}: PostContentProps) {
  const { t } = useTranslation('threads');
  const isOnline = useIsOnline();
  const isHidden = post.status === 'hidden';

  if (post.isDeleted) {
    return <AppText isMuted>{t('post.deleted')}</AppText>;
  }
  return (
    <Stack gap="xs">
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      <AppText
        variant="bodyLarge"
        isMuted={isHidden}
        numberOfLines={maxLineCount}
        selectable={maxLineCount === undefined}
      >
        {post.body}
      </AppText>
      {/* A reply's header is too narrow for the author, the owner tag and the timestamp. */}
      {post.parentId !== null && <PostTimestamp post={post} />}
      {isHidden && <Tag label={t('post.hidden')} icon={EyeOff} tone="accent" />}
      {post.isPending && (
        <PendingMark label={isOnline ? t('post.sending') : undefined} />
      )}
    </Stack>
  );
}
