import { View } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 8 }: ColorDotProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: color,
      }}
    />
  );
}
