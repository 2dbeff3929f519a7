import { sumBy } from 'es-toolkit';

const MAX_FONT_SIZE = 11;
const MIN_STRAIGHT_FONT_SIZE = 8;
const STRAIGHT_LENGTH = 76;
/** Half of the baseline circle, whose radius is 36.5. */
const CURVED_LENGTH = 114;
const MAX_SPACED_CHARACTER_COUNT = 10;

interface StampLabelLayout {
  text: string;
  isCurved: boolean;
  fontSize: number;
  letterSpacing: number;
}

/** Returns an upper bound of the advance width in em, since SVG text cannot be measured. */
function estimateAdvance(character: string): number {
  if (/[MWÆŒЖМФШЩЮ\u2E80-\uFFEF]/.test(character)) {
    return 1;
  }
  return /[IІЇ .'’-]/.test(character) ? 0.36 : 0.72;
}

/** Fits `label` on the stamp. A label too long for a straight line follows the longer arc. */
export function layOutStampLabel(
  label: string,
  hasRoundTop: boolean,
): StampLabelLayout {
  const text = label.trim().toUpperCase();
  const characters = [...text];
  const spacingEm =
    characters.length > MAX_SPACED_CHARACTER_COUNT ? 0.06 : 0.18;
  const widthEm = sumBy(
    characters,
    character => estimateAdvance(character) + spacingEm,
  );
  const isCurved =
    hasRoundTop || STRAIGHT_LENGTH / widthEm < MIN_STRAIGHT_FONT_SIZE;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    (isCurved ? CURVED_LENGTH : STRAIGHT_LENGTH) / widthEm,
  );
  return { text, isCurved, fontSize, letterSpacing: fontSize * spacingEm };
}
