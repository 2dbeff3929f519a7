/** Renders the app icons, launch logos and the notification icon of both native projects. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { PNG } from 'pngjs';
import { PAINT } from '../src/components/artwork/artworkColors';
import { LOGO_SHAPES } from '../src/components/artwork/logoShapes';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Peaberry/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_POINTS = 128;
const ICON_LOGO_SCALE = 0.72;
/** Keeps the leaf inside the central 66 of 108 dp, which no launcher mask cuts. */
const ADAPTIVE_LOGO_SCALE = 0.52;
const PNG_COLOR_TYPE_RGB = 2;

const { leafPath, cherry, seamPath, seamWidth } = LOGO_SHAPES;

function drawLogo(
  leafColor: string,
  cherryColor: string,
  seamColor: string,
): string {
  return `<path d="${leafPath}" fill="${leafColor}"/>
    <circle cx="${cherry.cx}" cy="${cherry.cy}" r="${cherry.r}" fill="${cherryColor}"/>
    <path d="${seamPath}" fill="none" stroke="${seamColor}" stroke-width="${seamWidth}" stroke-linecap="round"/>`;
}

function scaleAboutCenter(markup: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${markup}</g>`;
}

const COLOR_LOGO = drawLogo(PAINT.forest, PAINT.cherry, PAINT.cream);
const SILHOUETTE = `<mask id="logo">${drawLogo('white', 'white', 'black')}</mask>
  <rect width="100" height="100" fill="white" mask="url(#logo)"/>`;

function drawIcon(backgroundColor: string, cornerRadius = 0): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${backgroundColor}"/>
    ${scaleAboutCenter(COLOR_LOGO, ICON_LOGO_SCALE)}`;
}

function renderPng(markup: string, sizePixels: number): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${markup}</svg>`;
  const options = {
    fitTo: { mode: 'width', value: sizePixels },
    font: { loadSystemFonts: false },
  } as const;
  return new Resvg(svg, options).render().asPng();
}

/** The App Store refuses an icon that has an alpha channel. */
function renderAppStoreIcon(backgroundColor: string): Buffer {
  const image = PNG.sync.read(renderPng(drawIcon(backgroundColor), 1024));
  return PNG.sync.write(image, { colorType: PNG_COLOR_TYPE_RGB });
}

function writeImage(filePath: string, png: Buffer): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, png);
}

const ANDROID_IMAGES = [
  ['mipmap', 'ic_launcher', 48, drawIcon(LIGHT_COLORS.surface, 22)],
  [
    'mipmap',
    'ic_launcher_foreground',
    108,
    scaleAboutCenter(COLOR_LOGO, ADAPTIVE_LOGO_SCALE),
  ],
  [
    'mipmap',
    'ic_launcher_monochrome',
    108,
    scaleAboutCenter(SILHOUETTE, ADAPTIVE_LOGO_SCALE),
  ],
  ['drawable', 'ic_notification', 24, SILHOUETTE],
  ['drawable', 'launch_logo', LAUNCH_LOGO_POINTS, COLOR_LOGO],
] as const;

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  for (const [resourceType, name, sizeDp, markup] of ANDROID_IMAGES) {
    writeImage(
      `${ANDROID_RESOURCES}/${resourceType}-${density}/${name}.png`,
      renderPng(markup, sizeDp * scale),
    );
  }
}
for (const scale of IOS_SCALES) {
  writeImage(
    `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
    renderPng(COLOR_LOGO, LAUNCH_LOGO_POINTS * scale),
  );
}
writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
  renderAppStoreIcon(LIGHT_COLORS.surface),
);
writeImage(
  `${IOS_ASSETS}/AppIcon.appiconset/icon-dark.png`,
  renderAppStoreIcon(DARK_COLORS.surface),
);
