import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface ArtworkCanvasProps {
  width: number;
  height?: number;
  viewBox: string;
  children: ReactNode;
}

/** An SVG that screen readers skip. */
export function ArtworkCanvas({
  width,
  height = width,
  viewBox,
  children,
}: ArtworkCanvasProps) {
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}
