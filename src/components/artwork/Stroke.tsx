import { Path, type PathProps } from 'react-native-svg';

interface StrokeProps extends Pick<
  PathProps,
  'd' | 'opacity' | 'strokeDasharray'
> {
  color: string;
  width: number;
}

/** An unfilled path with round caps and joins. */
export function Stroke({ color, width, ...pathProps }: StrokeProps) {
  return (
    <Path
      {...pathProps}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
