import { useWindowDimensions } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../../theme/metrics';

const MAX_STAMP_SIZE = 160;

/** Returns the size at which three tilted stamps fit across a card. */
export function useGridStampSize(): number {
  const gridWidth =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + SPACING.sm);
  return Math.min(MAX_STAMP_SIZE, Math.floor(gridWidth / 3) - SPACING.xs);
}
