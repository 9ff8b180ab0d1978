// Draws the app's icon in every form that the three builds need, and overwrites the committed files.
// Run with `node scripts/run.mjs scripts/drawIcons.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { dayPalette } from '../src/styles/tokens';
import { runCommand } from './command';
import { fromRoot } from './paths';
import { chromiumOptions } from './web/chromium';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/MountainMap/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

// On Android's 108-unit canvas, of which launchers show the middle 72.
const SKY = { colour: dayPalette.primary, outline: 'M0,0H108V108H0Z' };
const MAIN_PEAK =
  'M0,108V96L24,76L38,66L46,52L52,43L57,46L61,57L70,68L84,78L108,94V108Z';
const LABEL =
  'M51.4,28h1.2v11h-1.2ZM52,38.4a1.7,1.7 0,1 1,-0.01,0ZM56.4,28h12a1.6,1.6 0,0 1,0,3.2h-12a1.6,1.6 0,0 1,0,-3.2ZM56,33.4h7a1.2,1.2 0,0 1,0,2.4h-7a1.2,1.2 0,0 1,0,-2.4Z';
const SHAPES = [
  {
    colour: '#1FB8B0',
    outline: 'M0,108V74L16,68L29,56L42,68L66,66L78,54L92,67L108,74V108Z',
  },
  { colour: dayPalette.secondary, outline: MAIN_PEAK },
  {
    colour: '#00595C',
    outline: 'M52,43L57,46L61,57L70,68L84,78L108,94V108H62L52,80L56,68L51,57Z',
  },
  {
    colour: '#FFFFFF',
    outline: 'M52,43L51,57L53.5,62.5L48.5,59L45,63L43,57.3L46,52Z',
  },
  {
    colour: '#BFEDEA',
    outline: 'M52,43L57,46L61,57L63.5,60L58,58.5L53.5,62.5L51,57Z',
  },
  { colour: dayPalette.onPrimary, outline: LABEL },
];

type Shape = typeof SKY;

function save(file: string, content: string | Buffer): void {
  mkdirSync(path.dirname(fromRoot(file)), { recursive: true });
  writeFileSync(fromRoot(file), content);
}

function svg(cornerRadius: number): string {
  const paths = [SKY, ...SHAPES].map(
    ({ colour, outline }) => `    <path fill="${colour}" d="${outline}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">
  <clipPath id="edge"><rect x="18" y="18" width="72" height="72" rx="${cornerRadius}"/></clipPath>
  <g clip-path="url(#edge)">
${paths.join('\n')}
  </g>
</svg>
`;
}

function vectorDrawable(shapes: Shape[]): string {
  const paths = shapes.map(
    ({ colour, outline }) =>
      `    <path android:fillColor="${colour}" android:pathData="${outline}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
${paths.join('\n')}
</vector>
`;
}

async function png(
  page: Page,
  sizePx: number,
  cornerRadius: number,
): Promise<Buffer> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body{margin:0}svg{display:block}</style>${svg(cornerRadius)}`,
  );
  const picture = PNG.sync.read(
    await page.screenshot({ omitBackground: true }),
  );
  // The App Store refuses an icon that has an alpha channel.
  return PNG.sync.write(picture, { colorType: cornerRadius > 0 ? 6 : 2 });
}

runCommand(async () => {
  save('src/assets/icon.svg', svg(16));
  save(`${ANDROID}/drawable/ic_launcher_background.xml`, vectorDrawable([SKY]));
  save(
    `${ANDROID}/drawable/ic_launcher_foreground.xml`,
    vectorDrawable(SHAPES),
  );
  save(
    `${ANDROID}/drawable/ic_launcher_monochrome.xml`,
    vectorDrawable(
      [MAIN_PEAK, LABEL].map(outline => ({ colour: '#000000', outline })),
    ),
  );
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    save(
      `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      await png(page, 48 * scale, 36),
    );
  }
  save(`${IOS}/AppIcon.appiconset/icon.png`, await png(page, 1024, 0));
  save(`${IOS}/LaunchIcon.imageset/icon@3x.png`, await png(page, 3 * 112, 16));
  await browser.close();
});
