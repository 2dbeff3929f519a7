import Svg, { Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/useAppTheme';

export const STAR_SCORES = [1, 2, 3, 4, 5];

const FULL_STAR_PATH =
  'M12 2.8L9 8.6L2.6 9.6L7.2 14.2L6.2 20.6L12 17.7L17.8 20.6L16.8 14.2L21.4 9.6L15 8.6Z';
const HALF_STAR_PATH = 'M12 2.8L9 8.6L2.6 9.6L7.2 14.2L6.2 20.6L12 17.7Z';

interface StarShapeProps {
  size: number;
  /** From 0 to 1; drawn to the nearest half. */
  fillRatio: number;
}

export function StarShape({ size, fillRatio }: StarShapeProps) {
  const { colors } = useAppTheme();
  const halfCount = Math.round(fillRatio * 2);

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={FULL_STAR_PATH}
        fill={halfCount >= 2 ? colors.star : 'none'}
        stroke={halfCount > 0 ? colors.star : colors.outline}
        strokeWidth={halfCount > 0 ? 2.2 : 1.4}
        strokeLinejoin="round"
      />
      {halfCount === 1 && <Path d={HALF_STAR_PATH} fill={colors.star} />}
    </Svg>
  );
}
