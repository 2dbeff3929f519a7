/**
 * The picture in the middle of a stamp, as SVG path data in a 100 x 74 box whose ground is at
 * y = 66. Layers are painted in the order declared.
 */
export interface StampScene {
  /** Filled with a tint of the ink. */
  backdrop: string[];
  /** Filled with the ink. */
  solids: string[];
  /** Filled with the paper colour. */
  cutouts: string[];
  /** Stroked with the paper colour. */
  engraving: string[];
  /** Stroked with the ink. */
  lines: string[];
}

export const GROUND_LINE = 'M2 66H98M18 70.5H82';
