import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { ThreadPost } from '../../../domain/threads/types';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

interface ComposerModeBarProps {
  isEditing: boolean;
  /** The post that is edited or answered, if its page is loaded. */
  post: ThreadPost | undefined;
  onCancel: () => void;
}

export function ComposerModeBar({
  isEditing,
  post,
  onCancel,
}: ComposerModeBarProps) {
  const { t } = useTranslation(['threads', 'common']);
  const styles = useStyles();
  const replyTitle =
    post?.authorName && !post.isDeleted
      ? t('composer.replyingTo', { name: post.authorName })
      : t('composer.replyingToEarlier');

  return (
    <Row gap="md" aria-live="polite" style={styles.bar}>
      <Icon icon={isEditing ? Pencil : Reply} size={18} color="secondary" />
      <Stack gap="none" isExpanded>
        <AppText variant="labelLarge" numberOfLines={1}>
          {isEditing ? t('composer.editing') : replyTitle}
        </AppText>
        {!!post?.body && (
          <AppText variant="bodySmall" isMuted numberOfLines={1}>
            {post.body}
          </AppText>
        )}
      </Stack>
      <IconButton
        icon={X}
        label={t('common:cancel')}
        variant="text"
        onPress={onCancel}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bar: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceContainer,
  },
}));
