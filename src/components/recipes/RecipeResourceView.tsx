import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import type { Resource } from '../../hooks/data/resource';
import { GuestState } from '../shell/GuestState';
import { ResourceView } from '../shell/ResourceView';
import { DetailSkeleton } from '../ui/DetailSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface RecipeResourceViewProps<Value> {
  resource: Resource<Value | null>;
  /** Renders the whole screen. */
  children: (value: Value) => ReactNode;
}

/** Renders a screen for the loading, error and unavailable states of a recipe. */
export function RecipeResourceView<Value>({
  resource,
  children,
}: RecipeResourceViewProps<Value>) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const isGuest = useUserId() === null;

  if (resource.data) {
    return children(resource.data);
  }
  return (
    <Screen header={<ScreenHeader />}>
      <ResourceView resource={resource} skeleton={<DetailSkeleton />}>
        {() =>
          isGuest ? (
            <GuestState
              illustration="recipes"
              title={t('detail.unavailableTitle')}
              message={t('detail.guestMessage')}
            />
          ) : (
            <EmptyState
              illustration="recipes"
              title={t('detail.unavailableTitle')}
              message={t('detail.unavailableMessage')}
              action={{
                label: t('section.all'),
                onPress: () =>
                  navigation.dispatch(StackActions.popTo('Recipes')),
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
