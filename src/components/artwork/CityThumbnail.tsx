import { memo } from 'react';
import { Rect } from 'react-native-svg';
import { getDefaultStampDesign } from '../../../domain/passport/stampDesigns';
import { ArtworkCanvas } from './ArtworkCanvas';
import { CityScene } from './stamps/CityScene';
import { useStampColors } from './stamps/stampInks';

interface CityThumbnailProps {
  citySlug: string;
  cityName: string;
  size: number;
}

function CityThumbnailView({ citySlug, cityName, size }: CityThumbnailProps) {
  const design = getDefaultStampDesign(citySlug, cityName);
  const { inkColor } = useStampColors(design.ink);

  return (
    <ArtworkCanvas width={size} viewBox="0 0 108 108">
      <Rect
        width={108}
        height={108}
        rx={28}
        fill={inkColor}
        fillOpacity={0.14}
      />
      <CityScene
        citySlug={citySlug}
        design={design}
        transform="translate(4 16)"
      />
    </ArtworkCanvas>
  );
}

export const CityThumbnail = memo(CityThumbnailView);
