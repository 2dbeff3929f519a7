import {
  drawArch,
  drawBird,
  drawCircle,
  drawCloud,
  drawRect,
  drawTower,
  drawWaves,
  getPolarPoint,
  repeatShape,
  type Point,
} from '../pathShapes';
import { GROUND_LINE, type StampScene } from '../stampScene';

const WHEEL_HUB: Point = [50, 30];

export const brandenburgGate: StampScene = {
  backdrop: [drawArch(50, 2, 64, 66)],
  solids: [
    drawTower(
      50,
      '12,21 12,24 22,24 22,26.5 33,26.5 33,30 37,30 37,32.5 35,33 35,38',
    ),
    ...[19, 30.5, 42, 58, 69.5, 81].map(x =>
      drawTower(x, '3.2,38 3.2,40 2,41 2.5,61 3.5,62 3.5,66'),
    ),
    drawTower(7, '0,45 7,49 7,52') +
      drawRect(1.5, 52, 2.5, 14) +
      drawRect(8.5, 52, 2.5, 14),
    drawTower(93, '0,45 7,49 7,52') +
      drawRect(96, 52, 2.5, 14) +
      drawRect(89, 52, 2.5, 14),
    'M40 21l.5 -5l-2.5 .5l2 -4h2.5l1.5 4v4.5ZM45 21v-6l-1 -1l1.5 -2.5h2l1 4.5v5Z',
    'M56 21v-4.5l1.5 -4h2.5l2 4l-2.5 -.5l.5 5ZM51.5 21v-5l1 -4.5h2l1.5 2.5l-1 1v6Z',
    'M50 9l6 -3.5l-4.5 6V21h-3V11.5l-4.5 -6Z',
    drawCircle(50, 6, 1.7),
  ],
  cutouts: [repeatShape(18, 4.42, 15, x => drawRect(x, 34.2, 2, 2))],
  engraving: ['M17 30H83M40 26.5H60'],
  lines: [GROUND_LINE],
};

export const eiffelTower: StampScene = {
  backdrop: [
    drawCircle(50, 36, 25),
    'M3 66V54l3 -5h12l3 5v3h8v9ZM71 66v-9h8v-3l3 -5h12l3 5v12Z',
  ],
  solids: [
    'M28 66Q47 42 48.2 8h3.6Q53 42 72 66H61a11.5 13 0 0 0 -22 0Z',
    drawTower(50, '0,-2 .9,4 3,5.5 3,8.5'),
    drawRect(42, 33, 16, 2.8),
    drawRect(35, 48, 30, 3.4),
  ],
  cutouts: [drawTower(50, '1.8,38 4.8,46.5'), drawTower(50, '0,19 1.3,31')],
  engraving: ['M39 53l1.5 3l-5.5 2l2 3l-5 2.5M61 53l-1.5 3l5.5 2l-2 3l5 2.5'],
  lines: [GROUND_LINE, drawBird(22, 30), drawBird(76, 23), drawBird(84, 32)],
};

export const colosseum: StampScene = {
  backdrop: [drawCircle(68, 27, 18), drawCloud(24, 14)],
  solids: ['M8 66V27Q28 18 54 19l4 8l5 1l3 7Q80 35 92 40V66Z'],
  cutouts: [
    repeatShape(15, 10, 8, x => drawArch(x, 55, 5.6, 66)),
    repeatShape(15, 10, 8, x =>
      drawArch(
        x,
        40.5 + ((x - 50) / 22) ** 2,
        5.6,
        49.5 + ((x - 50) / 28) ** 2,
      ),
    ),
    repeatShape(15, 10, 4, x =>
      drawArch(x + 1, 27 + ((x - 50) / 18) ** 2, 5, 35 + ((x - 50) / 20) ** 2),
    ),
  ],
  engraving: ['M8 54Q50 50 92 54M8 41.5Q36 36.5 66 37.8M8 30.5Q28 22 55 23'],
  lines: [GROUND_LINE],
};

export const giantWheel: StampScene = {
  backdrop: [
    drawCircle(50, 30, 21),
    drawTower(88, '0,24 3.5,50 4.5,66'),
    'M66 66V56l4 -8h15v18Z',
    drawArch(14, 50, 16, 66),
    drawArch(27, 55, 13, 66),
  ],
  solids: [
    repeatShape(15, 30, 12, angle => {
      const [x, y] = getPolarPoint(WHEEL_HUB, 26.5, angle);
      return drawRect(x - 3.8, y - 2.2, 7.6, 5.4);
    }),
    drawCircle(50, 30, 3.6),
    'M49 30h2L66 66h-4L50 35L38 66h-4Z',
    drawRect(30, 62, 40, 4),
  ],
  cutouts: [
    repeatShape(15, 30, 12, angle => {
      const [x, y] = getPolarPoint(WHEEL_HUB, 26.5, angle);
      return (
        drawRect(x - 2.6, y - 0.9, 2, 1.9) + drawRect(x + 0.6, y - 0.9, 2, 1.9)
      );
    }),
  ],
  engraving: [],
  lines: [
    drawCircle(50, 30, 22.5),
    drawCircle(50, 30, 18),
    repeatShape(
      15,
      30,
      12,
      angle => `M50 30L${getPolarPoint(WHEEL_HUB, 23, angle).join(' ')}`,
    ),
    GROUND_LINE,
  ],
};

export const torii: StampScene = {
  backdrop: [
    drawCircle(50, 30, 27),
    'M0 66Q12 42 30 60l6 6ZM62 66Q84 38 100 66Z',
  ],
  solids: [
    'M15 15Q50 23 85 15l-3 7.5Q50 28 18 22.5Z',
    drawRect(21, 33, 58, 4.5),
    drawRect(47, 24, 6, 10),
    'M31 23h5L34 66H27.5ZM64 23h5L72.5 66H66Z',
    drawRect(25.5, 59, 10.5, 7),
    drawRect(64, 59, 10.5, 7),
  ],
  cutouts: [drawRect(49, 27, 2, 4.5)],
  engraving: ['M19 19.2Q50 25.5 81 19.2M26 58.5H36M64 58.5H74'],
  lines: [drawWaves(15, 71, 7), drawWaves(40, 65, 2)],
};
