import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/auth/useSession';
import type { GateAppearance } from '../business/VenueGate';
import { GuestState } from '../shell/GuestState';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Renders `children`, a whole screen, for a curator, and otherwise a screen that says why not. */
export function CuratorGate({
  title,
  navigationIcon,
  skeleton = <ListSkeleton />,
  children,
}: PropsWithChildren<Partial<GateAppearance>>) {
  const { t } = useTranslation(['curation', 'venues']);
  const { navigate } = useNavigation();
  const { userId, user, userResource } = useSession();

  if (user?.role === 'curator') {
    return children;
  }
  const refusalProps = {
    illustration: 'key',
    title: t('curatorsOnly'),
    message: t('curatorsOnlyMessage'),
  } as const;

  return (
    <Screen
      header={
        <ScreenHeader
          title={title ?? t('title')}
          navigationIcon={navigationIcon}
        />
      }
    >
      {userId === null ? (
        <GuestState {...refusalProps} />
      ) : (
        <ResourceView resource={userResource} skeleton={skeleton}>
          {() => (
            <EmptyState
              {...refusalProps}
              action={{
                label: t('venues:missing.action'),
                onPress: () =>
                  navigate('Tabs', { screen: 'Map' }, { pop: true }),
              }}
            />
          )}
        </ResourceView>
      )}
    </Screen>
  );
}
