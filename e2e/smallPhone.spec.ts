import type { Page } from '@playwright/test';
import type { ScreenRect } from '../src/lib/camera/look';
import { expect, test } from './support/app';
import { overlap } from './support/rects';

const CONTROLS = [
  'locate-status',
  'locate-prompt',
  'area-banner',
  'eye-heights',
  'viewpoint',
  'zoom-in',
  'zoom-out',
  'sensor-button',
  'locate-button',
  'icon-bar',
];

const SCREENS = [
  { width: 320, height: 568, top: 20, bottom: 0, left: 0, right: 0 },
  { width: 568, height: 320, top: 0, bottom: 0, left: 0, right: 0 },
  { width: 390, height: 844, top: 47, bottom: 34, left: 0, right: 0 },
  { width: 844, height: 390, top: 0, bottom: 21, left: 47, right: 47 },
];

/** The part of a control that its scroll view, if any, lets show. */
function shownRect(page: Page, testId: string): Promise<ScreenRect> {
  return page.getByTestId(testId).evaluate(element => {
    let { top, bottom } = element.getBoundingClientRect();
    for (let box = element.parentElement; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowY === 'auto') {
        top = Math.max(top, box.getBoundingClientRect().top);
        bottom = Math.min(bottom, box.getBoundingClientRect().bottom);
      }
    }
    const { x, width } = element.getBoundingClientRect();
    return { x, y: top, width, height: bottom - top };
  });
}

async function faults(page: Page, screen: (typeof SCREENS)[number]) {
  const rects = await Promise.all(CONTROLS.map(id => shownRect(page, id)));
  return rects.flatMap((rect, index) => {
    const unsafe =
      rect.height > 0 &&
      (rect.x < screen.left ||
        rect.y < screen.top ||
        rect.x + rect.width > screen.width - screen.right ||
        rect.y + rect.height > screen.height - screen.bottom);
    const covered = CONTROLS.filter(
      (_, other) => other < index && overlap(rect, rects[other]),
    );
    return [...covered, ...(unsafe ? ['the edge'] : [])].map(
      what => `${CONTROLS[index]} lies on ${what}`,
    );
  });
}

test('with every card open, no control covers another or leaves the safe area', async ({
  app,
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  await app.open();
  await page.getByTestId('locate-button').click();
  await page.getByTestId('viewpoint').click();

  for (const textScale of [1, 2]) {
    // Browsers report no font scale, so the phone's large text is imitated, with the card's own limit.
    await page.addStyleTag({
      content: `[dir=auto] { zoom: ${textScale} } [data-testid=viewpoint] [dir=auto] { zoom: ${Math.min(textScale, 1.3)} }`,
    });
    for (const screen of SCREENS) {
      const { width, height, ...insets } = screen;
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(300);
      await expect
        .poll(() => faults(page, screen), {
          message: `${width} by ${height}, text × ${textScale}`,
        })
        .toEqual([]);
    }
  }
});
