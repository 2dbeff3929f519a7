import { FLAVOR_FAMILIES } from '../../../domain/beans/flavorNotes';
import { getBagColors } from '../../../src/components/artwork/bags/getBagColors';
import { MUTED_OPACITY } from '../../../src/components/ui/contentColor';
import { getTheme } from '../../../src/theme/theme';

const MIN_TEXT_CONTRAST = 4.5;
const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

function readChannel(hexColor: string, index: number): number {
  return parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** Returns the WCAG relative luminance of `foreground` at `opacity` over `background`. */
function computeLuminance(
  foreground: string,
  background: string,
  opacity: number,
): number {
  return CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const channel =
      readChannel(foreground, index) * opacity +
      readChannel(background, index) * (1 - opacity);
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function computeContrast(
  foreground: string,
  background: string,
  opacity = 1,
): number {
  const ratio =
    (computeLuminance(foreground, background, opacity) + 0.05) /
    (computeLuminance(foreground, background, 0) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', false],
  ['dark', true],
])('the %s theme', (_name, isDark) => {
  const { colors, tones } = getTheme(isDark, false);

  it.each(Object.entries(tones))(
    'meets WCAG AA for text in the %s tone',
    (_tone, { container, content, solid, onSolid }) => {
      const contrasts = [
        computeContrast(content, container, MUTED_OPACITY),
        computeContrast(onSolid, solid),
        computeContrast(solid, colors.surface),
      ];

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each([
    ['onSurfaceVariant', 'surface'],
    ['onSurfaceVariant', 'surfaceFloating'],
    ['onSurfaceVariant', 'secondaryContainer'],
    ['inverseSecondary', 'inverseSurface'],
  ] as const)('meets WCAG AA for %s on %s', (foreground, background) => {
    const contrast = computeContrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe('getBagColors', () => {
  it('returns three different colours for up to two flavor families', () => {
    const familyPairs = FLAVOR_FAMILIES.flatMap(first =>
      FLAVOR_FAMILIES.map(second => [first, second]),
    );

    const colorCounts = [[], ...familyPairs].map(
      families => new Set(Object.values(getBagColors(families))).size,
    );

    expect(new Set(colorCounts)).toEqual(new Set([3]));
  });
});
