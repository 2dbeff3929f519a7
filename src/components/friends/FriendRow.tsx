import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Friend } from '../../../domain/friends/types';
import { useRemoveFriend } from '../../hooks/friends/useRemoveFriend';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useBlockUser } from '../../hooks/threads/useBlockUser';
import { ActionSheet } from '../ui/ActionSheet';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** A friend, and the sheet that removes or blocks them. */
export function FriendRow({ friend }: { friend: Friend }) {
  const { t } = useTranslation('friends');
  const { formatDate } = useFormatters();
  const removal = useRemoveFriend(friend);
  const blockUser = useBlockUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<Avatar name={friend.displayName} userId={friend.userId} />}
        title={friend.displayName}
        subtitle={t('list.since', { date: formatDate(friend.createdAt) })}
        trailing={<Icon icon={Ellipsis} isMuted />}
        hasChevron={false}
        isBusy={removal.isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={friend.displayName}
        actions={[
          { label: t('remove.action'), icon: UserMinus, onPress: removal.run },
          {
            label: t('list.block'),
            icon: Ban,
            isDestructive: true,
            onPress: () => blockUser(friend),
          },
        ]}
      />
    </>
  );
}
