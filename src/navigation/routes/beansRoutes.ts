import { BeanScreen } from '../../screens/beans/BeanScreen';
import type { RouteTable } from '../types';

export type BeansParamList = {
  Bean: { beanId: string };
};

export const beansRoutes: RouteTable<BeansParamList> = {
  Bean: { getComponent: () => BeanScreen, path: 'bean/:beanId' },
};
