import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listAllowedActions } from '../../../domain/threads/moderation';
import {
  REPORT_REASONS,
  type ModerationCase,
} from '../../../domain/threads/reportTypes';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDecideCase } from '../../hooks/threads/useDecideCase';
import { RADIUS } from '../../theme/metrics';
import { joinDetails } from '../../utils/joinDetails';
import { MediaImage } from '../shell/MediaImage';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ContextLink } from '../ui/ContextLink';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { TitleBlock } from '../ui/TitleBlock';
import { POST_AVATAR_SIZE } from './PostLayout';
import { REPORT_REASON_ICONS } from './reportReasonIcons';

const BUTTON_APPEARANCES = {
  dismiss: { variant: 'outlined' },
  hide: { variant: 'filled' },
  hideAndPause: { variant: 'tonal', tone: 'accent' },
  restore: { variant: 'tonal' },
} as const;

export function ModerationCaseCard({
  moderationCase,
}: {
  moderationCase: ModerationCase;
}) {
  const {
    id: caseId,
    contentKind,
    contentId,
    venueId,
    venueName,
    authorId,
    authorName,
    body,
    photoUrl,
    reasonCounts,
  } = moderationCase;
  const { t } = useTranslation('threads');
  const { formatNumber, formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const { decideCase, runningDecision } = useDecideCase();

  function openContent(): void {
    if (contentKind === 'post') {
      navigation.navigate('Thread', { venueId, postId: contentId });
    } else {
      navigation.navigate('Venue', { venueId });
    }
  }

  return (
    <Card>
      <ContextLink
        label={t(`queue.${contentKind}`, { venueName })}
        onPress={openContent}
      />
      <Row gap="md">
        <Avatar name={authorName} userId={authorId} size={POST_AVATAR_SIZE} />
        <TitleBlock
          title={authorName ?? t('post.deletedUser')}
          subtitle={formatRelativeTime(moderationCase.reportedAt)}
        />
      </Row>
      <AppText variant="bodyLarge" isMuted={!body} selectable>
        {body || t('queue.noText')}
      </AppText>
      {photoUrl !== null && (
        <MediaImage
          url={photoUrl}
          accessibilityLabel={t('queue.photo')}
          style={styles.photo}
        />
      )}
      <Row isWrapping>
        {REPORT_REASONS.filter(reason => reasonCounts[reason]).map(reason => (
          <Tag
            key={reason}
            label={joinDetails(
              t(`reasons.${reason}`),
              formatNumber(reasonCounts[reason] ?? 0),
            )}
            icon={REPORT_REASON_ICONS[reason]}
            tone="accent"
          />
        ))}
        {moderationCase.isAuthorReported && (
          <Tag label={t('queue.authorReported')} icon={UserRoundX} />
        )}
        {moderationCase.isAuthorPaused && (
          <Tag label={t('queue.authorPaused')} icon={Hourglass} />
        )}
      </Row>
      <Row isWrapping>
        {listAllowedActions(moderationCase).map(action => (
          <Button
            key={action}
            {...BUTTON_APPEARANCES[action]}
            label={t(`queue.actions.${action}`)}
            size="small"
            isExpanded
            isBusy={
              runningDecision?.caseId === caseId &&
              runningDecision.action === action
            }
            onPress={() => decideCase({ caseId, action })}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.medium },
});
