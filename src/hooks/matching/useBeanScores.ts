import { useAppSelector } from '../../store/hooks';
import { selectScoresByBeanId } from '../../store/matching/selectors';
import { useTasteProfile } from './useTasteProfile';

const NO_SCORES: ReadonlyMap<string, number> = new Map();

/** Returns the displayed scores by bean id; none for a guest or with the profile off. */
export function useBeanScores(): ReadonlyMap<string, number> {
  const { isOn } = useTasteProfile();
  return useAppSelector(state =>
    isOn ? selectScoresByBeanId(state) : NO_SCORES,
  );
}
