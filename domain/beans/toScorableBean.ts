import { estimateTasteAttributes } from './estimateTasteAttributes';
import { isPersonalBean, type AnyBean, type BeanTraits } from './types';

export type ScorableBean = AnyBean & BeanTraits;

/**
 * Returns `bean` with every trait that matching needs. A personal bean gets
 * estimated axes, or `null` while its notes, process or roast is missing.
 */
export function toScorableBean(bean: AnyBean): ScorableBean | null {
  if (!isPersonalBean(bean)) {
    return bean;
  }
  const { notes, process, roast } = bean;
  if (notes.length === 0 || process === null || roast === null) {
    return null;
  }
  return {
    ...bean,
    process,
    roast,
    ...estimateTasteAttributes({ notes, process, roast }),
  };
}
