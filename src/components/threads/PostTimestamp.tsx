import { useTranslation } from 'react-i18next';
import type { ThreadPost } from '../../../domain/threads/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useNow } from '../../hooks/time/useNow';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';

export function PostTimestamp({ post }: { post: ThreadPost }) {
  const { t } = useTranslation('threads');
  const { formatRelativeTime } = useFormatters();
  // Keeps the relative time current while the thread stays open.
  useNow();

  return (
    <AppText variant="bodySmall" isMuted>
      {joinDetails(
        formatRelativeTime(post.createdAt),
        post.isEdited && t('post.edited'),
      )}
    </AppText>
  );
}
