import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { canOpenContent } from '../../../domain/threads/moderation';
import type { ModerationCase } from '../../../domain/threads/reportTypes';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const KIND_TILES = {
  post: { icon: MessageCircle, tone: 'primary' },
  review: { icon: Star, tone: 'secondary' },
  recipe: { icon: BookOpen, tone: 'tertiary' },
} as const;

/** Names the reported content, and opens it if the curator can read it. */
export function ModerationCaseHeader({
  moderationCase,
}: {
  moderationCase: ModerationCase;
}) {
  const { t } = useTranslation('threads');
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const { contentId, reportedAt } = moderationCase;
  const title =
    moderationCase.contentKind === 'recipe'
      ? t('queue.recipe', { title: moderationCase.title })
      : t(`queue.${moderationCase.contentKind}`, {
          venueName: moderationCase.venueName,
        });

  function openContent(): void {
    switch (moderationCase.contentKind) {
      case 'post':
        navigation.navigate('Thread', {
          venueId: moderationCase.venueId,
          postId: contentId,
        });
        break;
      case 'review':
        navigation.navigate('Venue', { venueId: moderationCase.venueId });
        break;
      case 'recipe':
        navigation.navigate('Recipe', { recipeId: contentId });
    }
  }

  return (
    <ListRow
      leading={
        <IconTile {...KIND_TILES[moderationCase.contentKind]} size={44} />
      }
      title={title}
      subtitle={joinDetails(
        t('queue.lastReport'),
        formatRelativeTime(reportedAt),
      )}
      onPress={canOpenContent(moderationCase) ? openContent : undefined}
    />
  );
}
