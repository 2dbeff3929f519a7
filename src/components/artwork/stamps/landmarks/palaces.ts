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
  repeatShape,
} from '../pathShapes';
import { GROUND_LINE, type StampScene } from '../stampScene';

export const palaceOfCulture: StampScene = {
  backdrop: [
    'M6 66V38h11v28ZM19 66V22q10 4 12 20v24Z',
    'M69 66V26l12 -6v46ZM83 66V35h11v31Z',
  ],
  solids: [
    drawTower(
      50,
      '0,-3 1,9 2.8,10 2.8,14 5.5,14 5.5,23 8,23 8,28 11.5,28 11.5,47 27,47 27,56 39,56 39,66',
    ),
    ...[27, 73].map(x => drawTower(x, '0,37 1.5,42 4.5,42 4.5,56')),
    ...[39.7, 60.3].map(x => drawSpire(x, 23, 2.4, 28)),
  ],
  cutouts: [
    drawCircle(50, 19, 2.5),
    drawArch(50, 57, 6, 66),
    repeatShape(42.4, 4.5, 4, x => drawRect(x, 32, 1.8, 20)),
    ...[14, 57.5].map(start =>
      repeatShape(start, 4.4, 7, x => drawRect(x, 59, 1.8, 4.5)),
    ),
    ...[24.3, 28, 70.2, 73.9].map(x => drawRect(x, 45.5, 1.8, 8)),
  ],
  engraving: ['M42 28.5H58'],
  lines: [GROUND_LINE],
};

export const hungarianParliament: StampScene = {
  backdrop: [drawCircle(50, 32, 27)],
  solids: [
    'M40 30Q40 17 49 12L50 1l1 11Q60 17 60 30v16H40Z',
    drawRect(3, 50, 94, 16),
    drawTower(50, '22,41 25,46 25,52'),
    ...[33, 67].map(x => drawTower(x, '0,17 2.6,34 2.6,50')),
    ...[13, 87].map(x => drawTower(x, '3.5,39 6.5,47 6.5,52')),
    ...[4.5, 21.5, 78.5, 95.5].map(x => drawSpire(x, 37, 3, 50)),
  ],
  cutouts: [
    repeatShape(43.7, 4.2, 4, x => drawArch(x, 32.5, 2.2, 39)),
    repeatShape(43, 7, 3, x => drawArch(x, 49, 4.4, 61)),
    ...[8, 64.5].map(start =>
      repeatShape(start, 5.5, 6, x => drawArch(x, 54, 2.6, 61)),
    ),
  ],
  engraving: [
    'M40 30H60M50 15V30M48 16Q44.5 22 45 30M52 16Q55.5 22 55 30M3 63.2H97M27 46H73',
  ],
  lines: [drawWaves(15, 71, 7)],
};

export const stockholmCityHall: StampScene = {
  backdrop: [drawCircle(38, 33, 19), drawCloud(77, 42)],
  solids: [
    drawTower(68, '3.5,13 3.5,21 6.5,22 7.5,66'),
    drawOnionDome(68, 4, 8.5, 13.5),
    'M8 66V47l4 -6H62V66Z',
    drawTower(14, '0,29 .8,34 2.6,36 2.6,42'),
    drawRect(74, 58, 18, 8),
    drawCircle(65.5, 2.5, 1.3) +
      drawCircle(70.5, 2.5, 1.3) +
      drawCircle(68, -0.5, 1.3),
  ],
  cutouts: [
    repeatShape(13.5, 7, 7, x => drawArch(x, 58.5, 4.4, 66.2)),
    repeatShape(13.5, 7, 7, x => drawArch(x, 49.5, 2.4, 55.5)),
    drawArch(66.5, 15, 1.6, 20) + drawArch(69.5, 15, 1.6, 20),
    repeatShape(28, 11, 3, y => drawArch(68, y, 2.2, y + 5)),
  ],
  engraving: ['M8 47H60.5M60.5 41V66M61.5 24.5H74.5'],
  lines: [drawWaves(15, 71, 7), drawBird(44, 9)],
};

export const bratislavaCastle: StampScene = {
  backdrop: [drawCircle(50, 25, 21), 'M0 66Q14 46 50 46T100 66Z'],
  solids: [
    drawTower(50, '20,24 23,30 23,53'),
    ...[24, 76].map(x => drawTower(x, '0,13 5.5,23 4.5,24 4.5,53')),
    ...[36, 64].map(x => drawTower(x, '0,14 3.5,21 3,25')),
    `M12 62V55.5${'h4v2h4v-2'.repeat(9)}h4V62Z`,
  ],
  cutouts: [
    drawWindows(32, 33, 7, 1),
    drawWindows(32, 42, 2, 1) + drawWindows(59.5, 42, 2, 1),
    drawWindows(22.5, 26, 1, 3) + drawWindows(74.5, 26, 1, 3),
    drawArch(50, 42, 7, 53.2),
  ],
  engraving: ['M29 30H71M29 27V53M71 27V53'],
  lines: [drawWaves(15, 71, 7)],
};
