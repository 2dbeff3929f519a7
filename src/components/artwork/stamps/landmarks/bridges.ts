import {
  drawArch,
  drawBird,
  drawCircle,
  drawCloud,
  drawRect,
  drawSpire,
  drawTower,
  drawWaves,
  repeatShape,
} from '../pathShapes';
import type { StampScene } from '../stampScene';

export const charlesBridge: StampScene = {
  backdrop: [
    'M40 50V38h8v-3h12v-8h28l3 8h5v15Z',
    drawTower(62, '0,11 2.8,24 2.8,36'),
    drawTower(68.5, '0,11 2.8,24 2.8,36'),
    drawTower(79, '0,14 1,19 3.2,22 3.2,36'),
  ],
  solids: [
    drawTower(28, '3,8 8.5,27 13,27 13,31 11,32 11,66'),
    drawSpire(17.5, 14, 5, 27),
    drawSpire(38.5, 14, 5, 27),
    drawRect(2, 51, 96, 15),
    repeatShape(
      59.5,
      19,
      2,
      x => drawTower(x, '1,42.5 1.6,48 2.4,48 2.4,51') + drawCircle(x, 41, 1.4),
    ),
  ],
  cutouts: [
    'M22.5 66V56q0 -5 5.5 -8q5.5 3 5.5 8v10Z',
    repeatShape(22.5, 5.5, 3, x => drawArch(x, 35, 3, 43)),
    repeatShape(50, 19, 3, x => drawArch(x, 56.5, 14.5, 66.2)),
    drawArch(9, 57.5, 9, 66.2),
    drawSpire(28, 18, 3.5, 23),
  ],
  engraving: ['M40 53.6H98M2 53.6H16M17.5 31.4H38.5'],
  lines: ['M25.6 8V3.5M30.4 8V3.5', drawWaves(15, 71, 7)],
};

export const towerBridge: StampScene = {
  backdrop: [drawCircle(50, 36, 27), drawCloud(78, 34)],
  solids: [
    repeatShape(
      30,
      40,
      2,
      x =>
        drawTower(x, '0,7 4.5,20 7.5,20 7.5,57 10,59 10,66') +
        drawSpire(x - 6, 12, 3.6, 21) +
        drawSpire(x + 6, 12, 3.6, 21),
    ),
    drawRect(36, 25, 28, 5.5),
    drawRect(1, 53, 22, 3.5),
    drawRect(77, 53, 22, 3.5),
    'M37 53L48 46l1 2L37 58ZM63 58L51 48l1 -2L63 53Z',
  ],
  cutouts: [
    repeatShape(
      30,
      40,
      2,
      x =>
        repeatShape(
          24,
          10,
          2,
          y =>
            drawArch(x - 2.4, y, 2.8, y + 6) + drawArch(x + 2.4, y, 2.8, y + 6),
        ) + drawArch(x, 46, 7, 56),
    ),
  ],
  engraving: [
    `M38 29${'l2 -2.6l2 2.6'.repeat(6)}`,
    'M22 43H38M62 43H78M21 59H39M61 59H79',
  ],
  lines: [
    'M22 28Q15 47 2 52M78 28Q85 47 98 52M17 39V53M12 45V53M83 39V53M88 45V53',
    drawWaves(15, 71, 7),
  ],
};

export const domLuisBridge: StampScene = {
  backdrop: [
    'M2 66V40l5 -4l5 4v5l6 -4l6 4v7l6 -3l6 4v13Z',
    'M64 66V56l6 -4l6 3V46l6 -4l6 4v-6l5 -4l5 4v26Z',
    drawCircle(66, 17, 10),
  ],
  solids: [
    drawRect(3, 26, 94, 3.6),
    drawTower(12, '1.6,29 3.2,58 5,58 5,66'),
    drawTower(88, '1.6,29 3.2,58 5,58 5,66'),
    'M14 58Q50 -2 86 58l-6 3Q50 8 20 61Z',
    drawRect(14, 59, 72, 2.6),
    'M27 25v-5q0 -2 2 -2h17q2 0 3 2l1 5Z',
  ],
  cutouts: [repeatShape(29.5, 4.6, 4, x => drawRect(x, 19.8, 3, 2.6))],
  engraving: ['M18.5 57Q50 5.5 81.5 57'],
  lines: [
    'M22 29V46M31 29V36M69 29V36M78 29V46M34 42V59M44.5 35V59M55.5 35V59M66 42V59',
    drawWaves(15, 71, 7),
    drawBird(44, 8),
  ],
};
