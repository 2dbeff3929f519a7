import { useTranslation } from 'react-i18next';
import type { Block } from '../../../domain/threads/types';
import { useUnblockUser } from '../../hooks/threads/useUnblockUser';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function BlockedUserCard({ block }: { block: Block }) {
  const { t } = useTranslation('threads');
  const unblockUser = useUnblockUser();

  return (
    <Card padding="md">
      <Row gap="md">
        <Avatar name={block.blockedName} userId={block.blockedUserId} />
        <Row justify="space-between" isWrapping isExpanded>
          <AppText variant="titleMedium">{block.blockedName}</AppText>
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
