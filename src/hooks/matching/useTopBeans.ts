import type { AnyBean } from '../../../domain/beans/types';
import { useAppSelector } from '../../store/hooks';
import { selectRanking } from '../../store/matching/selectors';

/** Returns the `count` best scored beans, best first. The screen must call `useTasteProfile`. */
export function useTopBeans(count: number): AnyBean[] {
  return useAppSelector(selectRanking)
    .slice(0, count)
    .map(({ bean }) => bean);
}
