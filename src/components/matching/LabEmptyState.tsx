import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { usePermission } from '../../hooks/device/usePermission';
import { usePosition } from '../../hooks/device/usePosition';
import { useReferencePosition } from '../../hooks/map/useReferencePosition';
import type { Lab } from '../../hooks/matching/useLab';
import { GuestState } from '../shell/GuestState';
import { ResourceView } from '../shell/ResourceView';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { PermissionDeniedState } from '../ui/PermissionDeniedState';

/** Explains why the selected view has no results. */
export function LabEmptyState({ lab }: { lab: Lab }) {
  const { t } = useTranslation('matching');
  const isGuest = useUserId() === null;
  const hasPosition = useReferencePosition() !== null;
  const { view } = lab;

  if (isGuest && (view === 'wanted' || view === 'rated')) {
    return (
      <GuestState
        illustration="account"
        title={t(`lab.empty.${view}.title`)}
        message={t(`lab.empty.${view}.message`)}
        isCompact
      />
    );
  }
  if (view === 'nearby' && !hasPosition) {
    return <MissingPositionState />;
  }
  return (
    <ResourceView
      resource={lab.viewResource}
      skeleton={<ListSkeleton rowCount={3} />}
      isCompact
    >
      {() => <NoBeansState lab={lab} />}
    </ResourceView>
  );
}

function MissingPositionState() {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const permission = usePermission('location');
  const { requestPosition } = usePosition();
  const content = {
    illustration: 'location',
    title: t('lab.location.title'),
    message: t('lab.location.message'),
    isCompact: true,
  } as const;
  const mapAction = {
    label: t('lab.location.chooseCity'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
  };

  if (permission.status === 'denied') {
    return (
      <PermissionDeniedState
        {...content}
        onOpenSettings={permission.openSettings}
        alternativeAction={mapAction}
      />
    );
  }
  return (
    <EmptyState
      {...content}
      action={{ label: t('lab.location.action'), onPress: requestPosition }}
      secondaryAction={mapAction}
    />
  );
}

function NoBeansState({ lab }: { lab: Lab }) {
  const { t } = useTranslation(['matching', 'beans', 'common']);
  const navigation = useNavigation();

  if (lab.hiddenCount > 0) {
    return (
      <EmptyState
        illustration="search"
        title={t('common:noResults')}
        message={t('lab.hidden', { count: lab.hiddenCount })}
        action={{
          label: t('lab.empty.editProfile'),
          onPress: () => navigation.navigate('TasteProfile'),
        }}
        isCompact
      />
    );
  }
  if (lab.isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t('common:noResults')}
        message={t('lab.empty.noResults')}
        action={{ label: t('common:clearFilters'), onPress: lab.clearFilters }}
        isCompact
      />
    );
  }
  return (
    <EmptyState
      illustration={lab.view === 'nearby' ? 'map' : 'beans'}
      title={t(`lab.empty.${lab.view}.title`)}
      message={t(`lab.empty.${lab.view}.message`)}
      action={
        lab.view === 'all'
          ? {
              label: t('beans:picker.addOwn'),
              onPress: () => navigation.navigate('PersonalBeanEditor'),
            }
          : { label: t('beans:browse'), onPress: () => lab.setView('all') }
      }
      isCompact={lab.hasBeans}
    />
  );
}
