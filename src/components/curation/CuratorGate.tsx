import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/auth/useSession';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Renders `children`, a whole screen, for a curator, and otherwise a screen that says why not. */
export function CuratorGate({ children }: PropsWithChildren) {
  const { t } = useTranslation(['curation', 'venues']);
  const { navigate } = useNavigation();
  const { userId, user, userResource } = useSession();

  if (user?.role === 'curator') {
    return children;
  }
  const refusal = (
    <EmptyState
      illustration="account"
      title={t('curatorsOnly')}
      action={{
        label: t('venues:missing.action'),
        onPress: () => navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {userId ? (
        <ResourceView resource={userResource} skeleton={<ListSkeleton />}>
          {() => refusal}
        </ResourceView>
      ) : (
        refusal
      )}
    </Screen>
  );
}
