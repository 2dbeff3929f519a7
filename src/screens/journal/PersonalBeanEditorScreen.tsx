import { isPersonalBean } from '../../../domain/beans/types';
import { PersonalBeanForm } from '../../components/journal/editor/PersonalBeanForm';
import { useBeanCatalog } from '../../hooks/beans/useBeanCatalog';
import type { ScreenProps } from '../../navigation/types';

export function PersonalBeanEditorScreen({
  route,
}: ScreenProps<'PersonalBeanEditor'>) {
  const { beanId, name, isForBrew } = route.params ?? {};
  const bean = useBeanCatalog()
    .beans.filter(isPersonalBean)
    .find(({ id }) => id === beanId);
  return (
    <PersonalBeanForm
      key={bean?.id}
      bean={bean}
      initialName={name}
      isForBrew={isForBrew}
    />
  );
}
