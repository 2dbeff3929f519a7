import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isPersonalBean } from '../../../domain/beans/types';
import { PersonalBeanForm } from '../../components/journal/editor/PersonalBeanForm';
import { ResourceView } from '../../components/shell/ResourceView';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBeanCatalog } from '../../hooks/beans/useBeanCatalog';
import type { ScreenProps } from '../../navigation/types';

export function PersonalBeanEditorScreen({
  route,
}: ScreenProps<'PersonalBeanEditor'>) {
  const { beanId, name, isForBrew } = route.params ?? {};
  const { t } = useTranslation(['journal', 'beans']);
  const navigation = useNavigation();
  const { beansById, resource } = useBeanCatalog();

  if (beanId === undefined) {
    return <PersonalBeanForm initialName={name} isForBrew={isForBrew} />;
  }
  const bean = beansById.get(beanId);
  if (bean && isPersonalBean(bean)) {
    return <PersonalBeanForm key={beanId} bean={bean} />;
  }
  // After a failed read, the bean may exist although `resource.data` lacks it.
  const data = resource.errorReason ? undefined : resource.data;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('personalBean.editTitle')}
          navigationIcon="close"
        />
      }
    >
      <ResourceView
        resource={{ ...resource, data }}
        skeleton={<DetailSkeleton />}
      >
        {() => (
          <EmptyState
            illustration="beans"
            title={t('beans:detail.missingTitle')}
            action={{
              label: t('personalBean.addTitle'),
              onPress: () =>
                navigation.dispatch(StackActions.replace('PersonalBeanEditor')),
            }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
