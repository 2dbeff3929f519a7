import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import type { Friend } from '../../../domain/friends/types';
import { useRemoveFriend } from '../../hooks/friends/useRemoveFriend';
import { useBlockUser } from '../../hooks/threads/useBlockUser';
import { ActionSheet } from '../ui/ActionSheet';

interface FriendActionSheetProps {
  /** Null closes the sheet. */
  friend: Friend | null;
  onClose: () => void;
}

export function FriendActionSheet({ friend, onClose }: FriendActionSheetProps) {
  const { t } = useTranslation('friends');
  const { confirmRemoval } = useRemoveFriend();
  const blockUser = useBlockUser();

  if (!friend) {
    return null;
  }
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={friend.displayName}
      actions={[
        {
          label: t('remove.action'),
          icon: UserMinus,
          onPress: () => confirmRemoval(friend),
        },
        {
          label: t('list.block'),
          icon: Ban,
          isDestructive: true,
          onPress: () => blockUser(friend),
        },
      ]}
    />
  );
}
