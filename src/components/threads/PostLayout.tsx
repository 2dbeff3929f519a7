import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { SPACING } from '../../theme/metrics';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { useIsCompactWidth } from '../ui/useIsCompactWidth';
import { VenueThumbnail } from '../venues/VenueThumbnail';

export const POST_AVATAR_SIZE = 38;

interface PostLayoutProps {
  post: ThreadPost;
  venue: Venue | undefined;
  children: ReactNode;
}

function renderAvatar(post: ThreadPost, venue: Venue | undefined) {
  if (post.isDeleted) {
    return (
      <IconTile
        icon={MessageCircleOff}
        tone="neutral"
        size={POST_AVATAR_SIZE}
        isRound
      />
    );
  }
  return post.isOwner && venue ? (
    <VenueThumbnail venue={venue} size={POST_AVATAR_SIZE} />
  ) : (
    <Avatar
      name={post.authorId && post.authorName}
      userId={post.authorId}
      size={POST_AVATAR_SIZE}
    />
  );
}

/** Lays out a top-level post beside its avatar, and a reply in an indented bubble. */
export function PostLayout({ post, venue, children }: PostLayoutProps) {
  const isCompact = useIsCompactWidth();

  if (post.parentId !== null) {
    return (
      <Card
        tone={post.isOwner ? 'secondary' : 'neutral'}
        padding="md"
        style={[styles.bubble, isCompact && styles.compactBubble]}
      >
        {children}
      </Card>
    );
  }
  return (
    <Row gap="md" align="flex-start">
      {renderAvatar(post, venue)}
      <Stack gap="xxs" isExpanded>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    marginLeft: POST_AVATAR_SIZE + SPACING.md,
    paddingHorizontal: 14,
    borderTopLeftRadius: SPACING.xs,
  },
  compactBubble: { marginLeft: SPACING.lg },
});
