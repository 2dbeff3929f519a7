import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isPersonalBean } from '../../../domain/beans/types';
import { BeanSkeleton } from '../../components/beans/BeanSkeleton';
import { CatalogBeanDetail } from '../../components/beans/CatalogBeanDetail';
import { PersonalBeanDetail } from '../../components/beans/PersonalBeanDetail';
import { ResourceView } from '../../components/shell/ResourceView';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBean } from '../../hooks/beans/useBean';
import type { ScreenProps } from '../../navigation/types';

export function BeanScreen({ route }: ScreenProps<'Bean'>) {
  const { t } = useTranslation('beans');
  const navigation = useNavigation();
  const resource = useBean(route.params.beanId);
  const bean = resource.data;

  if (bean) {
    return isPersonalBean(bean) ? (
      <PersonalBeanDetail key={bean.id} bean={bean} />
    ) : (
      <CatalogBeanDetail key={bean.id} bean={bean} />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <ResourceView resource={resource} skeleton={<BeanSkeleton />}>
        {() => (
          <EmptyState
            illustration="beans"
            title={t('detail.missingTitle')}
            action={{
              label: t('browse'),
              onPress: () =>
                navigation.navigate('Tabs', { screen: 'Lab' }, { pop: true }),
            }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
