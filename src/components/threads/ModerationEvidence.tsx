import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ModerationCase } from '../../../domain/threads/reportTypes';
import { RADIUS } from '../../theme/metrics';
import { MediaImage } from '../shell/MediaImage';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

/** Quotes the author's text and photo as they were reported. */
export function ModerationEvidence({
  moderationCase: { authorId, authorName, body, photoUrl },
}: {
  moderationCase: ModerationCase;
}) {
  const { t } = useTranslation('threads');

  return (
    <Card tone="neutral" padding="md" gap="sm">
      <Row>
        <Avatar name={authorName} userId={authorId} size={28} />
        <AppText variant="labelLarge">
          {authorName ?? t('post.deletedUser')}
        </AppText>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.medium },
});
