import type { AnyBean } from '../../../domain/beans/types';
import { useAppSelector } from '../../store/hooks';
import { selectBeansByScore } from '../../store/matching/selectors';

/** Returns the beans best first, without excluded ones. The screen must call `useTasteProfile`. */
export function useBeansByScore(): AnyBean[] {
  return useAppSelector(selectBeansByScore);
}
