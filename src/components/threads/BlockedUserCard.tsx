import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Block } from '../../../domain/threads/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useUnblockUser } from '../../hooks/threads/useUnblockUser';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

export function BlockedUserCard({ block }: { block: Overlaid<Block> }) {
  const { t } = useTranslation('threads');
  const { formatDate } = useFormatters();
  const unblockUser = useUnblockUser();

  return (
    <Card padding="md">
      <Row gap="md">
        <Avatar name={block.blockedName} userId={block.blockedUserId} />
        <Row justify="space-between" isWrapping isExpanded>
          <Stack gap="xxs" style={styles.details}>
            <AppText variant="titleMedium">{block.blockedName}</AppText>
            <AppText variant="bodySmall" isMuted>
              {t('blocks.since', { date: formatDate(block.createdAt) })}
            </AppText>
            {block.isPending && <PendingMark />}
          </Stack>
          <Button
            label={t('blocks.unblock')}
            variant="outlined"
            size="small"
            onPress={() => unblockUser(block)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
