import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDismissPendingFriend } from '../../hooks/friends/useDismissPendingFriend';
import {
  usePendingFriends,
  type PendingFriend,
} from '../../hooks/friends/usePendingFriends';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { TitleBlock } from '../ui/TitleBlock';

function PendingFriendCard({ userId, displayName, direction }: PendingFriend) {
  const { t } = useTranslation('friends');
  const dismissal = useDismissPendingFriend();

  return (
    <Card
      tone={direction === 'incoming' ? 'secondary' : undefined}
      padding="md"
    >
      <Row gap="md">
        <IconTile
          icon={direction === 'incoming' ? ScanLine : Hourglass}
          tone="neutral"
          size={44}
        />
        <TitleBlock title={displayName} subtitle={t(`waiting.${direction}`)} />
        <IconButton
          icon={X}
          label={t('waiting.dismiss', { name: displayName })}
          variant="text"
          isBusy={dismissal.isRunning}
          onPress={() => dismissal.run(userId)}
        />
      </Row>
    </Card>
  );
}

export function PendingFriendList() {
  return usePendingFriends().map(pendingFriend => (
    <PendingFriendCard key={pendingFriend.userId} {...pendingFriend} />
  ));
}
