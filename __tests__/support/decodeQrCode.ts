import { Resvg } from '@resvg/resvg-js';
import jsQR from 'jsqr';
import Svg, { Path } from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';

const QUIET_ZONE = 20;

/** Rasterizes the path that a rendered `QrCode` draws, and returns the text that a scanner reads. */
export function decodeQrCode(qrCode: ReactTestInstance): string {
  const { d, stroke, strokeWidth } = qrCode.findByType(Path).props;
  const size = qrCode.findByType(Svg).props.width + 2 * QUIET_ZONE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-QUIET_ZONE} ${-QUIET_ZONE} ${size} ${size}">
    <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/>
  </svg>`;
  const { pixels, width, height } = new Resvg(svg, {
    background: 'white',
    fitTo: { mode: 'zoom', value: 2 },
    font: { loadSystemFonts: false },
  }).render();

  const code = jsQR(new Uint8ClampedArray(pixels), width, height);
  if (!code) {
    throw new Error('qrCode does not draw a readable QR code');
  }
  return code.data;
}
