import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ThreadPost } from '../../../domain/threads/types';
import { useUserId } from '../../hooks/auth/useUserId';
import { ActionSheet } from '../ui/ActionSheet';
import { ContentSafetySheet } from './ContentSafetySheet';

interface PostMenuProps {
  post: ThreadPost;
  onClose: () => void;
  onEdit: (post: ThreadPost) => void;
  onDelete: (post: ThreadPost) => void;
}

export function PostMenu({ post, onClose, onEdit, onDelete }: PostMenuProps) {
  const { t } = useTranslation(['threads', 'common']);
  const userId = useUserId();
  const { id: contentId, authorId, authorName } = post;

  if (userId === null || authorId !== userId) {
    return (
      <ContentSafetySheet
        content={{ contentKind: 'post', contentId, authorId, authorName }}
        onClose={onClose}
      />
    );
  }
  const editAction = {
    label: t('common:edit'),
    icon: Pencil,
    onPress: () => onEdit(post),
  };
  const deleteAction = {
    label: t('common:delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onDelete(post),
  };
  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('post.ownTitle')}
      actions={
        post.status === 'visible' ? [editAction, deleteAction] : [deleteAction]
      }
    />
  );
}
