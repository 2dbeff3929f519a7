import { Path } from 'react-native-svg';
import type { BadgeCode } from '../../../domain/miles/types';
import { useAppTheme } from '../../theme/useAppTheme';
import { ArtworkCanvas } from './ArtworkCanvas';
import {
  drawCircle,
  drawRegularPolygon,
  drawScallops,
  drawStar,
  repeatShape,
} from './stamps/pathShapes';
import { FOIL_COLORS } from './stamps/stampInks';

/** An enamel pin, as path data in a 64 x 64 box. */
interface BadgeDesign {
  enamelColor: string;
  outline: string;
  lightShapes: string;
  foilShapes: string;
  /** Stroked with the enamel colour over the shapes. */
  engraving: string;
}

const BADGE_DESIGNS: Record<BadgeCode, BadgeDesign> = {
  firstVisit: {
    enamelColor: '#B5372B',
    outline: drawCircle(32, 32, 29),
    lightShapes:
      'M18 29H42V35a12 10 0 0 1 -24 0ZM41 30.5h3a5 5 0 0 1 0 10H39v-2.4h5a2.6 2.6 0 0 0 0 -5.2H41Z',
    foilShapes:
      'M16 46H44q-1 3.5 -5 3.5H21q-4 0 -5 -3.5ZM30 26C19 19 26 11 30 17C34 11 41 19 30 26Z',
    engraving: 'M22.5 33.5q0 5.5 4.5 7.5',
  },
  tenVisits: {
    enamelColor: '#136A6E',
    outline: drawRegularPolygon([32, 32], 8, 31),
    lightShapes: 'M16 19H48q3 0 3 3V42q0 3 -3 3H16q-3 0 -3 -3V22q0 -3 3 -3Z',
    foilShapes: `M16 19H48q3 0 3 3v4H13V22q0 -3 3 -3Z${drawStar([32, 52], 5, 3.6, 1.6)}${drawStar([32, 12], 5, 3.6, 1.6)}`,
    engraving: repeatShape(32, 7, 2, y =>
      repeatShape(
        19,
        6.5,
        5,
        x => drawCircle(x, y, 1.5) + drawCircle(x, y, 0.4),
      ),
    ),
  },
  fiftyVisits: {
    enamelColor: '#76336F',
    outline: 'M32 3Q44 9 57 9V32Q57 52 32 61Q7 52 7 32V9Q20 9 32 3Z',
    lightShapes:
      'M21 32H43V38a11 11 0 0 1 -22 0ZM42 33.5h2.5a4.5 4.5 0 0 1 0 9H40v-2.2h4.5a2.3 2.3 0 0 0 0 -4.6H42Z',
    foilShapes: 'M22 29.5L19.5 17l7 5.5L32 13l5.5 9.5l7 -5.5L42 29.5Z',
    engraving: drawStar([32, 40], 5, 3.2, 1),
  },
  fiveCities: {
    enamelColor: '#2F6646',
    outline: drawStar([32, 32], 3, 30.5, 30.5),
    lightShapes: drawCircle(31, 34, 15.5),
    foilShapes: 'M41 32Q33 23 33.5 19.5a7.5 7.5 0 0 1 15 0Q49 23 41 32Z',
    engraving: `M15.5 34H46.5M31 18.5C21 26 21 42 31 49.5C38 44 40 36 38 29M41 32Q33 23 33.5 19.5a7.5 7.5 0 0 1 15 0Q49 23 41 32Z${drawCircle(41, 19.5, 2)}`,
  },
  weekStreak: {
    enamelColor: '#B84E14',
    outline: drawScallops([32, 32], 7, 24.5),
    lightShapes:
      'M32 12C34 22 45 25 45 36a13 13 0 0 1 -26 0q0 -6 4.5 -10q.5 4 3 5Q25 19 32 12Z',
    foilShapes: 'M32 29q7 5 7 11a7 7.5 0 0 1 -14 0q0 -6 7 -11Z',
    engraving: 'M32.5 34q-3 3.5 -.5 6t-.5 5.5',
  },
  tenRecipes: {
    enamelColor: '#27557F',
    outline: 'M6 54V29a26 26 0 0 1 52 0V54q0 6 -6 6H12q-6 0 -6 -6Z',
    lightShapes: 'M14 31q10 -3 18 2q8 -5 18 -2V50q-10 -3 -18 2q-8 -5 -18 -2Z',
    foilShapes: 'M22 13H42L35 23h4v2.4H25V23h4ZM32 26.5q3 4 0 4t0 -4Z',
    engraving:
      'M32 33V52M18.5 37q5 -1 9 1M18.5 43q5 -1 9 1M45.5 37q-5 -1 -9 1M45.5 43q-5 -1 -9 1',
  },
};

interface BadgeArtworkProps {
  code: BadgeCode;
  size: number;
  /** An unearned badge is drawn as a colourless blank. */
  isEarned: boolean;
}

export function BadgeArtwork({ code, size, isEarned }: BadgeArtworkProps) {
  const { colors } = useAppTheme();
  const design = BADGE_DESIGNS[code];
  const palette = isEarned
    ? {
        enamel: design.enamelColor,
        rim: FOIL_COLORS.base,
        light: FOIL_COLORS.highlight,
        foil: FOIL_COLORS.base,
      }
    : {
        enamel: colors.surfaceContainer,
        rim: colors.outlineVariant,
        light: colors.outline,
        foil: colors.outline,
      };
  const shapeOpacity = isEarned ? 1 : 0.55;

  return (
    <ArtworkCanvas width={size} viewBox="0 0 64 64">
      <Path
        d={design.outline}
        fill={palette.enamel}
        stroke={palette.rim}
        strokeWidth={2.6}
        strokeLinejoin="round"
      />
      <Path
        d={design.lightShapes}
        fill={palette.light}
        fillOpacity={shapeOpacity}
      />
      <Path
        d={design.foilShapes}
        fill={palette.foil}
        fillOpacity={shapeOpacity}
      />
      <Path
        d={design.engraving}
        fill="none"
        stroke={palette.enamel}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </ArtworkCanvas>
  );
}
