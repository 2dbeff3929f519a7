import { useAppSelector } from '../../store/hooks';
import {
  selectRatingsWithBeans,
  type RatingWithBean,
} from '../../store/matching/selectors';

/** Returns the user's ratings by bean name. The screen must call `useTasteProfile`. */
export function useBeanRatings(): RatingWithBean[] {
  return useAppSelector(selectRatingsWithBeans);
}
