import { useTranslation } from 'react-i18next';
import { GuestState } from '../../components/shell/GuestState';
import { ResourceList } from '../../components/shell/ResourceList';
import { BlockedUserCard } from '../../components/threads/BlockedUserCard';
import { BlockingSummaryCard } from '../../components/threads/BlockingSummaryCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useUserId } from '../../hooks/auth/useUserId';
import { useBlockedUsers } from '../../hooks/threads/useBlockedUsers';

export function BlockedUsersScreen() {
  const { t } = useTranslation('threads');
  const userId = useUserId();
  const { blocks, blockedUserIds } = useBlockedUsers();
  const header = <ScreenHeader title={t('blocks.title')} />;

  if (!userId) {
    return (
      <Screen header={header}>
        <GuestState
          illustration="account"
          title={t('blocks.headline')}
          message={t('blocks.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header}>
      <ResourceList
        resource={blocks}
        getKey={({ id }) => id}
        renderItem={block => <BlockedUserCard block={block} />}
        header={blockedUserIds.size > 0 && <BlockingSummaryCard />}
        emptyState={
          <EmptyState
            illustration="friends"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
