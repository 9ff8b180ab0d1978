import type { Page } from '@playwright/test';
import type { Look, ScreenPoint } from '../src/lib/camera/look';
import type { FromPage } from '../src/panorama/messages';
import { expect, test } from './support/app';
import { overlap } from './support/rects';

declare global {
  interface Window {
    /** The latest message of each type from the renderer's page. */
    heard: { [Message in FromPage as Message['type']]?: Message };
  }
}

test.use({ hasTouch: true, viewport: { width: 320, height: 568 } });

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.heard = {};
    window.addEventListener('message', ({ data }) => {
      const message = JSON.parse(data);
      window.heard[message.type as 'view'] = message;
    });
  }),
);

const lookOf = (page: Page) => page.evaluate(() => window.heard.view!.look);

const dotOf = (page: Page, name: string) =>
  page.evaluate(
    start =>
      window.heard.view!.labels.find(({ spoken }) => spoken.startsWith(start))!
        .dot,
    name,
  );

function expectNear(actual: ScreenPoint, expected: ScreenPoint, withinPt = 2) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(
    withinPt,
  );
}

/** Moves real touches in even steps, and rests before lifting so as not to fling. */
async function slide(
  page: Page,
  ...fingers: [from: ScreenPoint, to: ScreenPoint][]
) {
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', share: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 12; step++) {
    await touch('touchMove', step / 12);
  }
  await page.waitForTimeout(300);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('a hiker turns and zooms the view', async ({ app, page, scene }) => {
  await app.openInstalled();
  const summit = () => dotOf(page, scene.summit);
  const lookAfter = async (action: Promise<void>): Promise<Look> => {
    await action;
    await app.settled();
    return lookOf(page);
  };

  await test.step('a drag that starts on a label keeps the summit under the finger', async () => {
    const dot = await summit();
    const box = (await app.label(scene.summit).boundingBox())!;
    const from = { x: box.x + 4, y: box.y + box.height - 4 };
    await lookAfter(slide(page, [from, { x: from.x - 70, y: from.y + 30 }]));
    expectNear(await summit(), { x: dot.x - 70, y: dot.y + 30 });
  });

  await test.step('a pinch zooms about the fingers', async () => {
    const before = await lookOf(page);
    const { x, y } = await summit();
    const after = await lookAfter(
      slide(
        page,
        [
          { x, y: y - 40 },
          { x, y: y - 90 },
        ],
        [
          { x, y: y + 40 },
          { x, y: y + 90 },
        ],
      ),
    );
    expect(after.fovDeg).toBeLessThan(before.fovDeg / 1.2);
    // Browsers report one finger at a time, so the midpoint wobbles by half a step.
    expectNear(await summit(), { x, y }, 6);
  });

  await test.step('the wheel zooms about the pointer', async () => {
    const before = await lookOf(page);
    const dot = await summit();
    await page.mouse.move(dot.x, dot.y);
    const after = await lookAfter(page.mouse.wheel(0, 200));
    expect(after.fovDeg).toBeGreaterThan(before.fovDeg * 1.3);
    expectNear(await summit(), dot);
  });

  await test.step('keys turn, and buttons zoom', async () => {
    const before = await lookOf(page);
    const dot = await summit();
    await page.keyboard.press('ArrowLeft');
    const after = await lookAfter(page.getByTestId('zoom-out').click());
    expect(after.fovDeg).toBeGreaterThan(before.fovDeg * 1.3);
    expect(after.headingDeg).not.toBeCloseTo(before.headingDeg, 0);
    expect((await summit()).x).toBeGreaterThan(dot.x);
  });
});

test('the view outlasts a rotation, a lost context and a restart', async ({
  app,
  page,
  scene,
}) => {
  await app.openInstalled();
  const elevationM = async () =>
    parseInt(
      (await page.getByTestId('viewpoint').innerText()).replace(',', ''),
      10,
    );
  const groundM = await elevationM();

  await page.getByTestId('viewpoint').click();
  await page.getByTestId('eye-low').click();
  await page.keyboard.press('ArrowRight');
  await page.setViewportSize({ width: 568, height: 320 });
  await app.settled();
  expect(Math.abs((await elevationM()) - groundM - 100)).toBeLessThan(25);
  const pill = (await page.getByTestId('locate-status').boundingBox())!;
  const labels = await page.evaluate(() => window.heard.view!.labels);
  expect(labels.filter(({ box }) => overlap(box, pill))).toEqual([]);
  const look = await lookOf(page);
  const dot = await dotOf(page, scene.summit);
  const card = await page.getByTestId('viewpoint').innerText();

  async function expectSameView() {
    await app.settled();
    await expect(app.label(scene.summit)).toBeVisible();
    expect((await lookOf(page)).headingDeg).toBeCloseTo(look.headingDeg);
    expectNear(await dotOf(page, scene.summit), dot);
    expect(await page.getByTestId('viewpoint').innerText()).toBe(card);
  }

  const lostFrame = page.waitForEvent('framedetached');
  await page.evaluate(() => {
    window.heard = {};
    const canvas = document
      .querySelector('iframe')!
      .contentDocument!.querySelector('canvas')!;
    canvas
      .getContext('webgl2')!
      .getExtension('WEBGL_lose_context')!
      .loseContext();
  });
  await lostFrame;
  await expectSameView();

  await page.goto('/');
  await expectSameView();
});
