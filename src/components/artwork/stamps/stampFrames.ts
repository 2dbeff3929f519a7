import type {
  StampFrame,
  StampOrnament,
} from '../../../../domain/passport/types';
import {
  drawArch,
  drawCircle,
  drawRect,
  drawRegularPolygon,
  drawScallops,
  drawStar,
  getPolarPoint,
  repeatShape,
  type Point,
} from './pathShapes';

export const STAMP_CENTER: Point = [60, 60];

interface FrameShape {
  outline: string;
  innerLine: string;
  /** Filled details between the two lines. */
  beading?: string;
  hasRoundTop: boolean;
}

/** Draws a centred square whose corners are arcs: convex for `sweep` 1, concave for 0. */
function drawCorneredSquare(
  inset: number,
  radius: number,
  sweep: 0 | 1,
): string {
  const side = 120 - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 ${sweep}`;
  return (
    `M${inset + radius} ${inset}h${side}${arc} ${radius} ${radius}v${side}${arc} ${-radius} ${radius}` +
    `h${-side}${arc} ${-radius} ${-radius}v${-side}${arc} ${radius} ${-radius}Z`
  );
}

const PERFORATED_SQUARE = `M8 8${[
  'h3.7a2.8 2.8 0 0 0 5.6 0h3.7',
  'v3.7a2.8 2.8 0 0 0 0 5.6v3.7',
  'h-3.7a2.8 2.8 0 0 0 -5.6 0h-3.7',
  'v-3.7a2.8 2.8 0 0 0 0 -5.6v-3.7',
]
  .map(tooth => tooth.repeat(8))
  .join('')}Z`;

/** Path data in a 120 x 120 box. Every `innerLine` encloses the centred circle of radius 45. */
export const FRAME_SHAPES: Record<StampFrame, FrameShape> = {
  scalloped: {
    outline: drawScallops(STAMP_CENTER, 28, 54),
    innerLine: drawCircle(60, 60, 49.5),
    hasRoundTop: true,
  },
  circle: {
    outline: drawCircle(60, 60, 56.5),
    innerLine: drawCircle(60, 60, 49),
    beading: repeatShape(0, 6, 60, angle =>
      drawCircle(...getPolarPoint(STAMP_CENTER, 52.3, angle), 0.8),
    ),
    hasRoundTop: true,
  },
  sunburst: {
    outline: drawStar(STAMP_CENTER, 32, 57.5, 53.5),
    innerLine: drawCircle(60, 60, 49),
    hasRoundTop: true,
  },
  arch: {
    outline: drawArch(60, 6, 105, 112),
    innerLine: drawArch(60, 10.5, 96, 107.5),
    hasRoundTop: true,
  },
  square: {
    outline: drawCorneredSquare(8, 14, 1),
    innerLine: drawCorneredSquare(12.5, 9.5, 1),
    hasRoundTop: false,
  },
  octagon: {
    outline: drawRegularPolygon(STAMP_CENTER, 8, 59.5),
    innerLine: drawRegularPolygon(STAMP_CENTER, 8, 54.5),
    hasRoundTop: true,
  },
  postage: {
    outline: PERFORATED_SQUARE,
    innerLine: drawRect(15, 15, 90, 90),
    hasRoundTop: false,
  },
  ticket: {
    outline: drawCorneredSquare(7.5, 10, 0),
    innerLine: drawCorneredSquare(12, 9.5, 0),
    hasRoundTop: false,
  },
};

/** Path data centred on the origin, about 6 wide. */
export const ORNAMENT_SHAPES: Record<StampOrnament, string> = {
  star: drawStar([0, 0], 5, 3.2, 1.4),
  bean: 'M1.4 -2.8C-2 -3.4 -4 .6 -2 2.4C-1.8 -.6 1.2 0 1.4 -2.8ZM-1.4 2.8C2 3.4 4 -.6 2 -2.4C1.8 .6 -1.2 0 -1.4 2.8Z',
  diamond: drawStar([0, 0], 4, 3.3, 1.4),
  leaf: 'M-2.6 2.6Q-3.2 -3 2.8 -2.8Q3 3.2 -2.6 2.6Z',
  drop: 'M0 -3.3Q2.3 -.4 2.3 .9a2.3 2.3 0 0 1 -4.6 0Q-2.3 -.4 0 -3.3Z',
  blossom: repeatShape(0, 72, 5, angle =>
    drawCircle(...getPolarPoint([0, 0], 1.9, angle), 1.15),
  ),
};
