// Renders the app icons, launch logos and favicon. Run: node --import tsx scripts/generateIcons.ts
import { writeFileSync } from 'node:fs';
import { LOGO_MARK, LOGO_SVG, LOGO_TILE_COLOR } from '../src/domain/documents/logo';
import { launchChromium } from './lib/chromium';
import { runMain } from './lib/commandLine';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Brewslip/Images.xcassets';

const ANDROID_SCALES_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const LEGACY_ICON_POINTS = 48;
const ADAPTIVE_ICON_POINTS = 108;
const LAUNCH_LOGO_POINTS = 96;

/** Launchers show the central two thirds of an adaptive icon. */
const ADAPTIVE_VIEW_BOX = '-16 -16 96 96';

interface IconFile {
  path: string;
  svg: string;
  sidePixels: number;
}

function createSvg(content: string, viewBox = '0 0 64 64'): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
}

const SQUARE_SVG = createSvg(
  `<rect width="64" height="64" fill="${LOGO_TILE_COLOR}"/>${LOGO_MARK}`,
);
const ROUND_SVG = createSvg(
  `<circle cx="32" cy="32" r="32" fill="${LOGO_TILE_COLOR}"/>${LOGO_MARK}`,
);
const FOREGROUND_SVG = createSvg(LOGO_MARK, ADAPTIVE_VIEW_BOX);

/** Themed icons use only alpha, so the mask turns the mark's dark lines into gaps. */
const MONOCHROME_SVG = createSvg(
  `<mask id="mark"><g style="filter: grayscale(1) contrast(10)">${LOGO_MARK}</g></mask>` +
    '<rect width="64" height="64" mask="url(#mark)"/>',
  ADAPTIVE_VIEW_BOX,
);

function listAndroidIcons(): IconFile[] {
  const resources = [
    { type: 'mipmap', name: 'ic_launcher', svg: LOGO_SVG, points: LEGACY_ICON_POINTS },
    { type: 'mipmap', name: 'ic_launcher_round', svg: ROUND_SVG, points: LEGACY_ICON_POINTS },
    { type: 'mipmap', name: 'ic_foreground', svg: FOREGROUND_SVG, points: ADAPTIVE_ICON_POINTS },
    { type: 'mipmap', name: 'ic_monochrome', svg: MONOCHROME_SVG, points: ADAPTIVE_ICON_POINTS },
    { type: 'drawable', name: 'launch_logo', svg: LOGO_SVG, points: LAUNCH_LOGO_POINTS },
  ];
  return Object.entries(ANDROID_SCALES_BY_DENSITY).flatMap(([density, scale]) =>
    resources.map(({ type, name, svg, points }) => ({
      path: `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
      svg,
      sidePixels: points * scale,
    })),
  );
}

function listIosIcons(): IconFile[] {
  return [
    { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, svg: SQUARE_SVG, sidePixels: 1024 },
    ...IOS_SCALES.map(scale => ({
      path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      svg: LOGO_SVG,
      sidePixels: LAUNCH_LOGO_POINTS * scale,
    })),
  ];
}

runMain(async () => {
  writeFileSync('web/public/logo.svg', LOGO_SVG);
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { path, svg, sidePixels } of [...listAndroidIcons(), ...listIosIcons()]) {
      await page.setViewportSize({ width: sidePixels, height: sidePixels });
      await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
