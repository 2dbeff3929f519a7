import {
  drawArch,
  drawBird,
  drawCircle,
  drawOnionDome,
  drawRect,
  drawSpire,
  drawStar,
  drawTower,
  repeatShape,
} from '../pathShapes';
import { GROUND_LINE, type StampScene } from '../stampScene';

function drawTaperedSpire(centerX: number, top: number): string {
  return `M${centerX - 5.5} 66Q${centerX - 6} ${top + 18} ${centerX - 1} ${top}h2Q${centerX + 6} ${top + 18} ${centerX + 5.5} 66Z`;
}

const SAGRADA_SPIRES = [
  { x: 29, top: 18 },
  { x: 42, top: 8 },
  { x: 58, top: 8 },
  { x: 71, top: 18 },
];

export const sagradaFamilia: StampScene = {
  backdrop: [
    drawCircle(50, 38, 28),
    drawTaperedSpire(15, 36),
    drawTaperedSpire(85, 36),
    drawRect(15, 54, 70, 12),
  ],
  solids: [
    ...SAGRADA_SPIRES.map(
      ({ x, top }) =>
        drawTaperedSpire(x, top) + drawStar([x, top - 2.5], 4, 3.6, 1.8),
    ),
    drawTower(50, '0,26 3,38 3,66'),
    drawRect(24, 50, 52, 16),
  ],
  cutouts: [
    ...SAGRADA_SPIRES.map(({ x, top }) =>
      repeatShape(top + 12, 6.5, 4, y => drawArch(x, y, 2, y + 4.4)),
    ),
    'M45 66q0 -9 5 -13q5 4 5 13ZM32 66q0 -6 3 -8.5q3 2.5 3 8.5ZM62 66q0 -6 3 -8.5q3 2.5 3 8.5Z',
  ],
  engraving: ['M40.5 62L50 44L59.5 62M28 61L35 51L40.5 60M72 61L65 51L59.5 60'],
  lines: [GROUND_LINE],
};

const SOPHIA_DOMES = [
  { x: 14, top: 34, width: 10 },
  { x: 30.5, top: 21, width: 12 },
  { x: 50, top: 6, width: 18 },
  { x: 69.5, top: 21, width: 12 },
  { x: 86, top: 34, width: 10 },
];

export const saintSophia: StampScene = {
  backdrop: [drawCircle(50, 35, 29)],
  solids: [
    ...SOPHIA_DOMES.map(
      ({ x, top, width }) =>
        drawOnionDome(x, top, width, top + width) +
        drawRect(
          x - width * 0.38,
          top + width + 1,
          width * 0.76,
          65 - top - width,
        ),
    ),
    drawRect(8, 55, 84, 11),
    drawRect(23, 46, 54, 20),
    drawArch(50, 38, 24, 66),
  ],
  cutouts: [
    ...SOPHIA_DOMES.map(({ x, top, width }) =>
      repeatShape(x - width * 0.16, width * 0.32, 2, windowX =>
        drawArch(
          windowX,
          top + width + 3,
          width * 0.16,
          top + width * 1.45 + 3,
        ),
      ),
    ),
    drawArch(50, 53, 8, 66),
    drawCircle(50, 47, 2.2),
    ...[14, 27.5, 33.5, 66.5, 72.5, 86].map(x => drawArch(x, 56, 2.8, 62.5)),
  ],
  engraving: ['M39.5 66V51a10.5 10.5 0 0 1 21 0V66M23 50H39M61 50H77'],
  lines: [
    ...SOPHIA_DOMES.map(({ x, top }) => `M${x} ${top + 2}v-7m-1.8 2h3.6`),
    GROUND_LINE,
  ],
};

export const saintMarysBasilica: StampScene = {
  backdrop: [
    drawCircle(52, 34, 26),
    'M3 66V50l6 -5l6 5v-3h14v19ZM71 66V47h14v3l6 -5l6 5v16Z',
  ],
  solids: [
    drawTower(38, '0,-1 1.2,9 2.8,9 1.6,11.5 3.5,21 7,21 7,66'),
    drawSpire(32.5, 12, 3, 21) + drawSpire(43.5, 12, 3, 21),
    drawRect(55, 30, 14, 36),
    drawOnionDome(62, 18, 12, 29),
    drawOnionDome(62, 11, 5, 20),
    drawTower(50, '0,35 6,42 6,66'),
  ],
  cutouts: [
    repeatShape(
      25,
      11,
      3,
      y => drawArch(35.5, y, 2.6, y + 6.5) + drawArch(40.5, y, 2.6, y + 6.5),
    ),
    repeatShape(
      36,
      11,
      2,
      y => drawArch(59.5, y, 2.6, y + 6.5) + drawArch(64.5, y, 2.6, y + 6.5),
    ),
    drawArch(50, 43, 4.4, 54),
    drawArch(50, 58, 7, 66),
  ],
  engraving: ['M31 33.7H45M31 44.7H45M31 56H45M55 33.7H69M55 44.7H69M55 56H69'],
  lines: [GROUND_LINE, drawBird(82, 31), drawBird(18, 34)],
};
