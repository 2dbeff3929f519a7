import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { NotificationListItem } from '../../hooks/notifications/useNotificationList';
import { describeNotification } from '../../i18n/describeNotification';
import { getNotificationPath } from '../../navigation/getNotificationPath';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ColorDot } from '../ui/ColorDot';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { NotificationArtwork } from './NotificationArtwork';

/** A new notification is a card, and an earlier one a plain row. */
export function NotificationRow({
  notification,
  section,
  isFirstInSection,
}: NotificationListItem) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { formatRelativeTime } = useFormatters();
  const linkTo = useLinkTo();
  const { title, body } = describeNotification(notification, t);
  const isNew = section === 'new';
  const Container = isNew ? Card : Touchable;

  return (
    <Stack>
      {isFirstInSection && <SectionHeader title={t(section)} />}
      <Container
        onPress={() => linkTo(`/${getNotificationPath(notification)}`)}
        style={!isNew && styles.earlierRow}
      >
        <Row gap="lg" align="flex-start">
          <NotificationArtwork notification={notification} />
          <Stack gap="xxs" isExpanded>
            <AppText variant="labelLarge">{title}</AppText>
            <AppText isMuted={!isNew}>{body}</AppText>
            <Row gap="xs" style={styles.timestamp}>
              {isNew && <ColorDot color={colors.accent} />}
              <AppText
                variant={isNew ? 'labelMedium' : 'bodySmall'}
                color={isNew ? 'accent' : 'onSurfaceVariant'}
              >
                {formatRelativeTime(notification.createdAt)}
              </AppText>
            </Row>
          </Stack>
        </Row>
      </Container>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  earlierRow: {
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
  timestamp: { paddingTop: spacing.xxs },
}));
