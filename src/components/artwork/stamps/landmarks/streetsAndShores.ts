import {
  drawArch,
  drawBird,
  drawCircle,
  drawCloud,
  drawRect,
  drawTower,
  drawWaves,
  drawWindows,
  repeatShape,
} from '../pathShapes';
import { GROUND_LINE, type StampScene } from '../stampScene';

export const lisbonTram: StampScene = {
  backdrop: [
    'M2 66V42l7 -5l7 5V30l7 -6l7 6V66Z',
    'M70 66V26l7 -6l7 6V38l7 -5l7 5V66Z',
  ],
  solids: [
    'M33 25q0 -6 8 -7h18q8 1 8 7V56q0 4 -4 4H37q-4 0 -4 -4Z',
    drawRect(43, 12.5, 14, 7),
    drawRect(31, 24, 38, 2.4),
    drawTower(50, '14,61.2 15.5,64'),
    drawRect(38, 60, 4, 6.5) + drawRect(58, 60, 4, 6.5),
  ],
  cutouts: [
    drawArch(39, 28.5, 6.4, 42),
    'M44.5 42V31q0 -2.5 2.5 -2.5h6q2.5 0 2.5 2.5V42Z',
    drawArch(61, 28.5, 6.4, 42),
    drawRect(45.5, 14.7, 9, 3.2),
    drawCircle(50, 52, 3.4),
    drawCircle(39, 54, 1.4) + drawCircle(61, 54, 1.4),
  ],
  engraving: ['M33 45.3H67M35 23H65'],
  lines: [
    'M50 12L56 3M32 6L68 1.5M40 66L33 73M60 66L67 73M2 66H30M70 66H98M42 70.5H58',
  ],
};

export const mountFuji: StampScene = {
  backdrop: [drawCircle(62, 22, 18), drawCloud(4, 40)],
  solids: [
    'M1 66Q24 50 36 22h14Q60 48 82 66Z',
    'M77 66Q85 52 85.5 32L86.5 22l1 10Q88 52 96 66h-4.5a5.2 6 0 0 0 -10 0Z',
    drawRect(82, 46, 9, 3.4),
    drawRect(84, 35, 5, 2.4),
  ],
  cutouts: [
    'M37.2 23.8h11.6Q52 32 56.5 39.5l-6 -3.5l-2.5 7l-5 -7.5l-5.5 7l-2 -6.5l-7 4Q34 31 37.2 23.8Z',
  ],
  engraving: ['M22 56H42M34 60.5H60M50 52H61M76.2 65.5L80 58M83 54H90'],
  lines: [GROUND_LINE, drawBird(26, 17)],
};

export const canalHouses: StampScene = {
  backdrop: [drawCircle(50, 30, 28)],
  solids: [
    drawTower(18.5, '0,22 9.5,34 9.5,66'),
    drawTower(39.5, '2.2,9 2.2,13 4.7,13 4.7,17 7.2,17 7.2,21 9.5,21 9.5,66'),
    'M51 66V27q5 -1 5 -9a4.5 4.5 0 0 1 9 0q0 8 5 9V66Z',
    drawTower(81.5, '0,21 5.5,24 4.5,25 4.5,31 9.5,35 9.5,66'),
  ],
  cutouts: [
    drawWindows(11.5, 38, 3, 2) +
      drawWindows(32.5, 25, 3, 4) +
      drawWindows(53.5, 31, 3, 3) +
      drawWindows(74.5, 38, 3, 2),
    repeatShape(18.5, 21, 4, x => drawArch(x, 57, 4.6, 66.2)),
    drawCircle(18.5, 32, 1.8) +
      drawCircle(39.5, 19, 1.8) +
      drawArch(60.5, 19, 3, 26) +
      drawArch(81.5, 27, 3, 33),
  ],
  engraving: [],
  lines: ['M3 66H97', drawWaves(15, 71, 7)],
};

export const nyhavn: StampScene = {
  backdrop: [
    drawTower(72, '0,24 9,33 9,60'),
    drawTower(90, '5,35 8,40 8,60'),
    drawCircle(40, 15, 12),
  ],
  solids: [
    drawTower(13.5, '6,29 9.5,35 9.5,62'),
    drawTower(34, '0,15 9.5,27 9.5,62'),
    'M46 58H94l-7 9H54Z',
    'M68 12V55H47Q61 36 68 12Z',
    'M71.5 20Q86 34 89 55H71.5Z',
    'M70 5l9 2.5l-9 3Z',
  ],
  cutouts: [
    drawWindows(6.5, 38, 3, 3),
    drawWindows(27, 30, 3, 4),
    drawCircle(34, 24, 1.8),
  ],
  engraving: ['M50 61.5H91M4 35H23M57 44H68M72 44H85'],
  lines: ['M69.8 5V58M3 64.5H45', drawWaves(15, 71, 7)],
};

export const vikingShip: StampScene = {
  backdrop: [
    'M0 62L16 26l12 20l6 16ZM64 62L84 24l16 38Z',
    drawCircle(50, 26, 24),
  ],
  solids: [
    'M14 33q-7 2 -6 -4q2 -5 8 -3q4 2 3 9Q17 52 32 54H68Q83 52 81 36q-1 -9 4 -12l1 -3l2 3l7 3v3h-7Q96 66 66 67H34Q7 66 14 33Z',
    'M31 13H69Q75 30 68 46Q50 41 32 46Q37 30 31 13Z',
    'M50 2l10 2.5l-10 3Z',
  ],
  cutouts: [
    'M39.5 15.5h5Q49 29 44.5 41.5l-5 .7Q44 29 39.5 15.5ZM56 15.5h5Q66 29 61 42.2l-5 -.7Q60.5 29 56 15.5Z',
    repeatShape(30, 8, 6, x => drawCircle(x, 58.5, 2.9)),
  ],
  engraving: ['M26 63.5H74'],
  lines: [
    'M50 2V54M28 13H72',
    repeatShape(30, 8, 6, x => drawCircle(x, 58.5, 0.4)),
    drawWaves(15, 71, 7),
  ],
};
