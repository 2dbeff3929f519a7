import { getFlavorFamilies } from '../../../domain/beans/flavorNotes';
import type { AnyBean } from '../../../domain/beans/types';
import { BeanBag } from '../artwork/BeanBag';

interface BeanArtworkProps {
  bean: Pick<AnyBean, 'name' | 'roasterName' | 'notes'>;
  width: number;
}

export function BeanArtwork({ bean, width }: BeanArtworkProps) {
  return (
    <BeanBag
      patternSeed={bean.roasterName ?? bean.name}
      flavorFamilies={getFlavorFamilies(bean.notes)}
      width={width}
    />
  );
}
