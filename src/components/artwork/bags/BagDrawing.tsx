import { useId, type ComponentType } from 'react';
import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { PAINT } from '../artworkColors';
import { Stroke } from '../Stroke';
import type { BagColors } from './bagPatterns';

export const BAG_WIDTH = 80;
export const BAG_HEIGHT = 104;

const BAG_OUTLINE =
  'M13 3H67V14L73 30V96Q73 101 68 101H12Q7 101 7 96V30L13 14Z';

interface BagDrawingProps extends BagColors {
  pattern: ComponentType<BagColors>;
}

export function BagDrawing({ pattern: Pattern, ...colors }: BagDrawingProps) {
  const clipId = useId();

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={BAG_OUTLINE} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Path d={BAG_OUTLINE} fill={colors.base} />
        <Pattern {...colors} />
        <Path d="M0 0H80V14H0Z" fill={PAINT.shadow} opacity={0.2} />
        <Path d="M67 14L73 30V101H65V30Z" fill={PAINT.shadow} opacity={0.12} />
        <Path d="M13 14L7 30V101H11V30Z" fill={PAINT.cream} opacity={0.1} />
        <Rect
          x={22}
          y={78}
          width={36}
          height={16}
          rx={2.5}
          fill={PAINT.cream}
        />
        <Stroke d="M27 84H53M27 89H44" color={PAINT.espresso} width={1.6} />
      </G>
    </>
  );
}
