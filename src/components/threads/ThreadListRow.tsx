import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Reply from 'lucide-react-native/icons/reply';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ThreadRow } from '../../../domain/threads/buildThreadRows';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_PADDING } from '../../theme/metrics';
import { Row } from '../ui/Row';
import { PostContent } from './PostContent';
import { PostLayout } from './PostLayout';
import { PostLink } from './PostLink';

interface ThreadListRowProps extends Omit<ThreadRow, 'isAfterGap'> {
  venue: Venue | undefined;
  isHighlighted: boolean;
  isExpanding: boolean;
  onReply: (post: ThreadPost) => void;
  onExpand: (postId: string) => void;
  onOpenMenu: (post: ThreadPost) => void;
}

function ThreadListRowView({
  post,
  unloadedReplyCount,
  venue,
  isHighlighted,
  isExpanding,
  onReply,
  onExpand,
  onOpenMenu,
}: ThreadListRowProps) {
  const { t } = useTranslation('threads');
  const styles = useStyles();
  const isTopLevel = post.parentId === null;
  const hasLinks = isTopLevel && post.status === 'visible';

  return (
    <View
      style={[
        styles.row,
        isTopLevel && styles.topLevel,
        hasLinks && styles.rowWithLinks,
        isHighlighted && styles.highlighted,
      ]}
    >
      <PostLayout post={post} venue={venue}>
        <PostContent post={post} onOpenMenu={onOpenMenu} />
        {hasLinks && (
          <Row gap="xl" isWrapping style={styles.links}>
            <PostLink
              label={t('post.reply')}
              icon={Reply}
              onPress={() => onReply(post)}
            />
            {unloadedReplyCount > 0 && (
              <PostLink
                label={t('post.moreReplies', { count: unloadedReplyCount })}
                icon={ChevronDown}
                color="secondary"
                isBusy={isExpanding}
                onPress={() => onExpand(post.id)}
              />
            )}
          </Row>
        )}
      </PostLayout>
    </View>
  );
}

export const ThreadListRow = memo(ThreadListRowView);

const useStyles = createThemedStyles(({ colors, spacing, isDark }) => ({
  row: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 3 },
  topLevel: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  rowWithLinks: { paddingBottom: 0 },
  highlighted: {
    paddingVertical: spacing.sm,
    backgroundColor: isDark
      ? applyOpacity(colors.accent, 0.2)
      : colors.surfaceContainerLowest,
    boxShadow: `inset 4px 0px 0px ${colors.accent}`,
  },
  links: { rowGap: 0 },
}));
