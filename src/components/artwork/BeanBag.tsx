import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import type { FlavorFamily } from '../../../domain/beans/flavorNotes';
import { pickByHash } from '../../../domain/shared/hashText';
import { ArtworkCanvas } from './ArtworkCanvas';
import { BAG_HEIGHT, BAG_WIDTH, BagDrawing } from './bags/BagDrawing';
import { BAG_PATTERNS } from './bags/bagPatterns';
import { getBagColors } from './bags/getBagColors';

interface BeanBagProps {
  /** Selects the pattern; usually the roaster's id. */
  patternSeed: string;
  /** Selects the colours; the dominant family comes first. */
  flavorFamilies: readonly FlavorFamily[];
  width: number;
}

function BeanBagView({ patternSeed, flavorFamilies, width }: BeanBagProps) {
  return (
    <ArtworkCanvas
      width={width}
      height={(width * BAG_HEIGHT) / BAG_WIDTH}
      viewBox={`0 0 ${BAG_WIDTH} ${BAG_HEIGHT}`}
    >
      <BagDrawing
        pattern={pickByHash(BAG_PATTERNS, `${patternSeed}:artwork`)}
        {...getBagColors(flavorFamilies)}
      />
    </ArtworkCanvas>
  );
}

export const BeanBag = memo(BeanBagView, isEqual);
