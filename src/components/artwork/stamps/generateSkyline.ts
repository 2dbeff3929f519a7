import { hashText, pickByHash } from '../../../../domain/shared/hashText';
import {
  drawArch,
  drawBird,
  drawCircle,
  drawCloud,
  drawOnionDome,
  drawRect,
  drawSpire,
  drawTower,
  drawWaves,
  drawWindows,
} from './pathShapes';
import { GROUND_LINE, type StampScene } from './stampScene';

/** Draws the roof of a building 15 wide whose wall ends at `top`. */
type DrawRoof = (centerX: number, top: number) => string;

const HOUSE_ROOFS: DrawRoof[] = [
  (x, top) => drawSpire(x, top - 8, 15, top),
  (x, top) =>
    drawTower(x, `4.5,${top - 5} 7.5,${top}`) +
    drawRect(x + 1, top - 8, 2.2, 4),
  (x, top) =>
    drawRect(x - 5, top - 3.5, 10, 4) + drawRect(x - 2.2, top - 7, 4.4, 4),
  (x, top) => drawArch(x, top - 6, 10, top + 1),
  (x, top) => drawRect(x - 5, top - 3, 6, 4),
];

const TOWER_ROOFS: DrawRoof[] = [
  (x, top) => drawTower(x, `0,${top - 20} 3.5,${top - 5} 8.5,${top}`),
  (x, top) => drawOnionDome(x, top - 17, 13, top - 1),
  (x, top) =>
    drawArch(x, top - 9, 13, top - 1) + drawSpire(x, top - 18, 3, top - 8),
  (x, top) =>
    drawRect(x - 5, top - 6, 10, 7) + drawSpire(x, top - 20, 4, top - 5),
  (x, top) =>
    drawSpire(x, top - 19, 9, top) +
    drawSpire(x - 5.7, top - 9, 3.6, top) +
    drawSpire(x + 5.7, top - 9, 3.6, top),
];

const BACKDROPS = [
  drawCircle(50, 33, 28),
  drawCircle(70, 26, 15) + drawCloud(14, 28),
  drawCircle(31, 26, 15) + drawCloud(66, 26),
  'M0 66L24 18l16 26L68 12l32 54Z',
  'M0 66Q14 8 44 36Q82 0 100 66Z',
];

const BUILDING_CENTERS = [16, 33, 50, 67, 84];

/** Generates a row of four houses and a clock tower that depends only on `citySlug`. */
export function generateSkyline(citySlug: string): StampScene {
  // hashText is linear, so similar keys would give correlated choices. Hashing twice avoids that.
  const getSeed = (key: string) => String(hashText(`${citySlug}:${key}`));
  const pickInteger = (key: string, count: number) =>
    hashText(getSeed(key)) % count;
  const towerIndex = 1 + pickInteger('tower', 3);
  const buildings = BUILDING_CENTERS.map((x, index) => {
    const isTower = index === towerIndex;
    const top = isTower
      ? 21 + pickInteger('height', 5)
      : 34 + pickInteger(`height${index}`, 12);
    const drawRoof = pickByHash(
      isTower ? TOWER_ROOFS : HOUSE_ROOFS,
      getSeed(`roof${index}`),
    );
    const windowTop = top + (isTower ? 13 : 3);
    const hasDoor = isTower || pickInteger(`door${index}`, 3) > 0;
    const rowCount = Math.floor(((hasDoor ? 59 : 67) - windowTop) / 8);
    return {
      solid: drawRect(x - 7.5, top - 0.2, 15, 66.2 - top) + drawRoof(x, top),
      cutout:
        drawWindows(x - 4.25, windowTop, 2, rowCount) +
        (hasDoor ? drawArch(x, 58, 5, 66) : '') +
        (isTower ? drawCircle(x, top + 6, 3.6) : ''),
      line: isTower ? `M${x} ${top + 4}v2h1.6` : '',
    };
  });
  return {
    backdrop: [pickByHash(BACKDROPS, getSeed('backdrop'))],
    solids: buildings.map(building => building.solid),
    cutouts: buildings.map(building => building.cutout),
    engraving: [],
    lines: [
      ...buildings.map(building => building.line),
      pickByHash(
        [GROUND_LINE, `M2 66H98${drawWaves(15, 71, 7)}`],
        getSeed('ground'),
      ),
      drawBird(towerIndex === 3 ? 38 : 68, 12 + pickInteger('bird', 8)),
    ],
  };
}
