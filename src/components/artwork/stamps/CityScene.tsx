import { G, Path } from 'react-native-svg';
import type { CityStampDesign } from '../../../../domain/passport/types';
import { generateSkyline } from './generateSkyline';
import { LANDMARK_SCENES } from './landmarkScenes';
import { useStampColors } from './stampInks';

interface CitySceneProps {
  /** Seeds the skyline of a `design` without a landmark. */
  citySlug: string;
  design: CityStampDesign;
  transform?: string;
}

export function CityScene({ citySlug, design, transform }: CitySceneProps) {
  const { inkColor, paperColor } = useStampColors(design.ink);
  const scene = design.landmark
    ? LANDMARK_SCENES[design.landmark]
    : generateSkyline(citySlug);

  return (
    <G transform={transform} strokeLinecap="round" strokeLinejoin="round">
      <Path d={scene.backdrop.join('')} fill={inkColor} fillOpacity={0.2} />
      <Path d={scene.solids.join('')} fill={inkColor} />
      <Path d={scene.cutouts.join('')} fill={paperColor} />
      <Path
        d={scene.engraving.join('')}
        fill="none"
        stroke={paperColor}
        strokeWidth={0.9}
      />
      <Path
        d={scene.lines.join('')}
        fill="none"
        stroke={inkColor}
        strokeWidth={1.15}
      />
    </G>
  );
}
