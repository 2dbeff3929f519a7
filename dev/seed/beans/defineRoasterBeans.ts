import type { Bean, BeanTraits } from '../../../domain/beans/types';

type RoasterBean = BeanTraits & Pick<Bean, 'id' | 'name' | 'origin'>;

export function defineRoasterBeans(
  roasterId: string,
  roasterName: string,
  beans: RoasterBean[],
): Bean[] {
  return beans.map(bean => ({
    ...bean,
    roasterId,
    roasterName,
    ownerVenueId: roasterId,
    glossaryTermIds: [],
  }));
}
