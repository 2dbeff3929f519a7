import { range } from 'es-toolkit';
import Svg, { Path, Rect } from 'react-native-svg';
import { getBasemapColors } from '../../../src/theme/basemapColors';
import { useAppTheme } from '../../../src/theme/useAppTheme';
import type { Point, Size } from './camera';

/** The drawing is one tile that repeats. At `REFERENCE_SCALE` its river follows Prague's. */
export const BASEMAP_ANCHOR = { lat: 50.0865, lon: 14.418 };
const REFERENCE_SCALE = 13950;
const TILE_SIZE = 1000;
/** The drawing returns to its original size after each zoom by this factor. */
const ZOOM_PERIOD = 8;
/** Below this zoom the view shows countries, and only the street grid is drawn, as a texture. */
const MIN_CITY_ZOOM = 1 / 20;

const STREET_OFFSETS = range(0, TILE_SIZE, 200).flatMap(start =>
  [0, 46, 104, 148].map(offset => start + offset),
);
const STREETS = STREET_OFFSETS.map(
  offset => `M${offset} 0l-200 1000M0 ${offset}l1000 200`,
).join('');
const PARKS =
  'M420 300c20-50 110-70 200-52c40 14 20 40-24 44c-70 6-160 62-176 8Z' +
  'M170 520c40-40 130-30 146 20c14 56-10 130-66 134c-70 2-120-100-80-154Z' +
  'M664 470c50-30 130-26 150 6c14 50-30 110-76 100c-36-10-76-66-74-106Z' +
  'M560 840c30-34 110-30 124 8c8 46-40 84-86 74c-34-10-56-50-38-82Z' +
  'M90 150c40-50 150-56 180-6c16 50-40 104-110 100c-50-6-96-50-70-94Z';
const RIVER =
  'M410 1000C410 880 450 800 436 690S398 560 410 490S450 350 540 332S860 300 860 190S410 130 410 0';
const AVENUES =
  'M0 470L300 478L520 484L720 410L1000 470M480 0L500 300L530 484L610 760L480 1000M0 720L300 676L600 700L1000 720';

interface BasemapProps {
  size: Size;
  /** Where `BASEMAP_ANCHOR` is in the view. */
  anchor: Point;
  scale: number;
}

function listTileOffsets(
  anchorOffset: number,
  tileSize: number,
  viewSize: number,
): number[] {
  const gridOffset = anchorOffset - tileSize / 2;
  // Streets overhang their tile, so the neighbours outside the view are drawn too.
  const firstIndex = Math.floor(-gridOffset / tileSize) - 1;
  const lastIndex = Math.ceil((viewSize - gridOffset) / tileSize);
  return range(firstIndex, lastIndex + 1).map(
    index => gridOffset + index * tileSize,
  );
}

export function Basemap({ size, anchor, scale }: BasemapProps) {
  const colors = getBasemapColors(useAppTheme());
  const zoom = scale / REFERENCE_SCALE;
  const tileScale =
    zoom / ZOOM_PERIOD ** Math.round(Math.log(zoom) / Math.log(ZOOM_PERIOD));
  const tileSize = TILE_SIZE * tileScale;
  const transforms = listTileOffsets(anchor.x, tileSize, size.width).flatMap(
    x =>
      listTileOffsets(anchor.y, tileSize, size.height).map(
        y => `translate(${x.toFixed(1)} ${y.toFixed(1)}) scale(${tileScale})`,
      ),
  );
  const layers = [
    { d: STREETS, stroke: colors.street, strokeWidth: 3 },
    { d: PARKS, fill: colors.park },
    { d: RIVER, stroke: colors.water, strokeWidth: 42 },
    { d: AVENUES, stroke: colors.avenue, strokeWidth: 8 },
  ];

  return (
    <Svg {...size}>
      <Rect {...size} fill={colors.land} />
      {(zoom < MIN_CITY_ZOOM ? layers.slice(0, 1) : layers).map(layer =>
        transforms.map((transform, index) => (
          <Path
            key={index}
            fill="none"
            strokeLinecap="round"
            strokeLinejoin="round"
            transform={transform}
            {...layer}
          />
        )),
      )}
    </Svg>
  );
}
