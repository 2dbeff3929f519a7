import { memo, useId } from 'react';
import { Defs, G, Path, Text, TextPath } from 'react-native-svg';
import type { CityStampDesign } from '../../../domain/passport/types';
import { hashText } from '../../../domain/shared/hashText';
import type { LocalDate } from '../../../domain/shared/localDate';
import { BUNDLED_FONTS } from '../../theme/typography';
import { ArtworkCanvas } from './ArtworkCanvas';
import { CityScene } from './stamps/CityScene';
import { layOutStampLabel } from './stamps/layOutStampLabel';
import { drawCircle, repeatShape } from './stamps/pathShapes';
import { FRAME_SHAPES, ORNAMENT_SHAPES } from './stamps/stampFrames';
import { useStampColors } from './stamps/stampInks';

const LABEL_BASELINE = 'M28.4 78.25A36.5 36.5 0 1 1 91.6 78.25';
const UNDATED_CAPTION = 'PEABERRY';
const SPECKLE_COUNT = 70;

interface CityStampProps {
  /** Seeds the generated skyline and the ink texture. */
  citySlug: string;
  design: CityStampDesign;
  size: number;
  localDate?: LocalDate;
}

/** Draws the specks where a rubber stamp leaves no ink. */
function drawSpeckles(citySlug: string): string {
  return repeatShape(0, 1, SPECKLE_COUNT, index => {
    const hash = hashText(`${index * index}:${citySlug}`);
    return drawCircle(
      24 + (hash % 719) / 10,
      24 + (hash % 601) / 10,
      (2 + (hash % 3)) / 10,
    );
  });
}

export const CityStamp = memo(function CityStampArtwork({
  citySlug,
  design,
  size,
  localDate,
}: CityStampProps) {
  const baselineId = useId();
  const { inkColor, paperColor } = useStampColors(design.ink);
  const frame = FRAME_SHAPES[design.frame];
  const label = layOutStampLabel(design.label, frame.hasRoundTop);
  const labelFont = {
    ...BUNDLED_FONTS.semiBold,
    fontSize: label.fontSize,
    letterSpacing: label.letterSpacing,
  };

  return (
    <ArtworkCanvas width={size} viewBox="0 0 120 120">
      <Path
        d={frame.outline}
        fill={paperColor}
        stroke={inkColor}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Path
        d={frame.innerLine}
        fill="none"
        stroke={inkColor}
        strokeWidth={0.8}
      />
      {frame.beading && <Path d={frame.beading} fill={inkColor} />}
      <CityScene
        citySlug={citySlug}
        design={design}
        transform="translate(22.5 32.5) scale(0.75)"
      />
      <Path d={drawSpeckles(citySlug)} fill={paperColor} fillOpacity={0.55} />
      <G fill={inkColor}>
        <Defs>
          <Path id={baselineId} d={LABEL_BASELINE} />
        </Defs>
        {label.isCurved ? (
          <Text {...labelFont} textAnchor="middle">
            <TextPath href={`#${baselineId}`} startOffset="50%">
              {label.text}
            </TextPath>
          </Text>
        ) : (
          <Text
            {...labelFont}
            x={60 + label.letterSpacing / 2}
            y={28}
            textAnchor="middle"
          >
            {label.text}
          </Text>
        )}
        <Text
          {...BUNDLED_FONTS.semiBold}
          x={60}
          y={97}
          fontSize={localDate ? 7.2 : 6}
          letterSpacing={0.6}
          textAnchor="middle"
        >
          {localDate
            ? localDate.slice(2).split('-').reverse().join('·')
            : UNDATED_CAPTION}
        </Text>
        <Path
          d={ORNAMENT_SHAPES[design.ornament]}
          transform="translate(35 94.3)"
        />
        <Path
          d={ORNAMENT_SHAPES[design.ornament]}
          transform="translate(85 94.3) scale(-1 1)"
        />
      </G>
    </ArtworkCanvas>
  );
});
