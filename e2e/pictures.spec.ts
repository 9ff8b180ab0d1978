// To accept new pictures: npx playwright test pictures --update-snapshots
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { PLAIN_DISPLAY, serveRenderer } from '../bench/standIn/server';
import { areaAround } from '../scripts/packLandscape';
import { expect, test as base } from './support/app';

const GORNERGRAT = { lat: 45.9835, lon: 7.7845 };
const BREITHORN = { lat: 45.9411, lon: 7.7486 };
const MORNING = '2026-10-12T07:45Z';
const ALIKE = { threshold: 0.08, maxDiffPixelRatio: 0.02 };

const test = base.extend<{ show: (position, look, time?) => Promise<void> }>({
  // The page is served by a stand-in for the app, so there is no app host to keep requests to.
  problems: [({}, provide) => provide([]), { auto: true }],
  show: async ({ page, scene }, provide) => {
    const server = await serveRenderer();
    await provide(async (position, look, time = MORNING) => {
      await page.goto(
        server.urlFor(
          { position, look, time },
          areaAround(scene.packDir, position),
        ),
      );
      await page.evaluate('host.completeMs');
    });
    server.close();
  },
});

function sendAndWait(page: Page, ...messages) {
  return page.evaluate(async all => {
    const complete = window.host.complete();
    all.forEach(message => window.host.send(message));
    await complete;
  }, messages);
}

/** Fonts differ between machines, so pictures are compared without labels. */
async function bareTerrain(page: Page) {
  const keepClear = [{ x: 0, y: 0, ...page.viewportSize() }];
  await sendAndWait(page, {
    type: 'display',
    display: { ...PLAIN_DISPLAY, reducedMotion: true, keepClear },
  });
  return page.screenshot();
}

/** The first row of a column that differs sharply from the smooth sky above it. */
function skylineRow({ data, width, height }: PNG, x: number) {
  const colour = y =>
    [0, 1, 2].map(part => data[(y * width + Math.floor(x)) * 4 + part]);
  for (let y = 2; y < height; y++) {
    if (
      colour(y).some(
        (value, part) => Math.abs(value - colour(y - 2)[part]) > 12,
      )
    )
      return y + 0.5;
  }
  return height;
}

async function expectDotsOnSummits(page: Page, names: RegExp[]) {
  const labels = await page.evaluate(() => window.host.latest.view.labels);
  const picture = PNG.sync.read(await bareTerrain(page));
  for (const name of names) {
    const { dot } = labels.find(({ spoken }) => name.test(spoken));
    const rowsBeside = [-8, -5, 5, 8].map(dx =>
      skylineRow(picture, dot.x + dx),
    );
    expect(
      Math.abs(skylineRow(picture, dot.x) - dot.y),
      `${name}`,
    ).toBeLessThanOrEqual(2);
    expect(Math.min(...rowsBeside), `${name}`).toBeGreaterThanOrEqual(
      dot.y - 2,
    );
  }
}

test.use({ viewport: { width: 640, height: 296 } });

test('the sample is drawn as before, also after a turn and a rotation, and nothing is drawn at rest', async ({
  page,
  show,
}) => {
  const look = { headingDeg: 30, pitchDeg: -4, fovDeg: 40 };
  await show({ lat: 36.19813, lon: -84.23076 }, look, '2026-10-12T14:00Z');
  expect(await bareTerrain(page)).toMatchSnapshot('sample.png', ALIKE);

  await page.setViewportSize({ width: 296, height: 640 });
  await sendAndWait(
    page,
    { type: 'look', look: { headingDeg: 200 }, animate: false },
    { type: 'time', epochMs: Date.parse('2026-10-12T14:00Z') },
  );
  await page.setViewportSize({ width: 640, height: 296 });
  await page.evaluate(
    back => window.host.send({ type: 'look', look: back, animate: false }),
    look,
  );
  await page.evaluate('trials.quiet()');
  expect(await bareTerrain(page)).toMatchSnapshot('sample.png', ALIKE);

  await page.evaluate('trials.quiet()');
  const draws = await page.evaluate('trials.gpu.draws');
  await page.waitForTimeout(500);
  expect(await page.evaluate('trials.gpu.draws')).toBe(draws);
});

test.describe('real terrain', () => {
  test.use({ sources: 'shared' });

  test('from Gornergrat: morning, dusk, and the Matterhorn through a telescope', async ({
    page,
    show,
  }) => {
    await show(GORNERGRAT, { headingDeg: 297.5, pitchDeg: 4, fovDeg: 50 });
    await expectDotsOnSummits(page, [
      /^Matterhorn, 4,478 m$/,
      /^Weisshorn/,
      /^Dent Blanche/,
    ]);
    expect(await bareTerrain(page)).toMatchSnapshot('morning.png', ALIKE);

    await sendAndWait(
      page,
      {
        type: 'look',
        look: { headingDeg: 265.4, pitchDeg: 7.4, fovDeg: 3 },
        animate: false,
      },
      { type: 'display', display: { ...PLAIN_DISPLAY, reducedMotion: true } },
    );
    await expectDotsOnSummits(page, [/^Matterhorn, 4,478 m$/]);

    await sendAndWait(
      page,
      {
        type: 'look',
        look: { headingDeg: 147, pitchDeg: 7.3, fovDeg: 41 },
        animate: false,
      },
      { type: 'time', epochMs: Date.parse('2026-08-10T18:32Z') },
    );
    expect(await bareTerrain(page)).toMatchSnapshot('dusk.png', ALIKE);
  });

  test('from the Breithorn, Mont Blanc’s dot is on its summit 70 km away', async ({
    page,
    show,
  }) => {
    await show(
      BREITHORN,
      { headingDeg: 260, pitchDeg: 0.5, fovDeg: 10 },
      '2026-10-05T12:40Z',
    );
    await expectDotsOnSummits(page, [/^Mont Blanc, 4,8\d\d m$/]);
    expect(await bareTerrain(page)).toMatchSnapshot('far.png', ALIKE);
  });

  test('the coast of Chile is desert by the sea', async ({ page, show }) => {
    await show(
      { lat: -28.52, lon: -71.2 },
      { headingDeg: 320, pitchDeg: -4, fovDeg: 40 },
      '2026-12-12T14:00Z',
    );
    expect(await bareTerrain(page)).toMatchSnapshot('chile.png', ALIKE);
  });
});
