import { mkdirSync, readFileSync } from 'node:fs';
import pixelmatch from 'pixelmatch';
import { PNG } from 'pngjs';
import { PLAIN_DISPLAY } from '../bench/standIn/server';
import { hasShared } from '../__tests__/support/shared';
import { hasWebKitGtk } from '../scripts/checks/systemPackages';
import { areaAround } from '../scripts/packLandscape';
import { fromRoot } from '../scripts/paths';

import { PAGE_BASE_URL, scriptFor } from '../src/device/panoramaFrameApi';
import { PanoramaHost } from '../src/host/panoramaHost';
import type { ScreenRect } from '../src/lib/camera/look';
import { standingAt } from '../src/lib/viewpoint';
import { expect, test } from './support/app';
import type { Scene } from './support/prepared';
import { chromiumEngine, webKitEngine, type Engine } from './webkit/engines';

/** Has the app's own host show the scene in an engine, with the page that the phone app ships. */
async function draw(engine: Engine, { link, packDir }: Scene, name: string) {
  const { html } = JSON.parse(
    readFileSync(fromRoot('src/generated/panoramaPage.json'), 'utf8'),
  );
  const area = areaAround(packDir, link);
  const host = new PanoramaHost();
  const failures: string[] = [];
  host.display.set(PLAIN_DISPLAY);
  host.time.set(Date.parse(link.time!));
  host.viewer.show(standingAt(link), 'jump', {
    headingDeg: link.heading,
    fovDeg: link.fov ?? 60,
  });
  host.chunks.connect({
    catalogue: () => area.catalogue,
    onChange: () => () => {},
    read: async key => Buffer.from(area.read(key)!).toString('base64'),
    reportDamaged: key => failures.push(`Damaged: ${key}`),
  });
  // In the background the host waits for ever, which a software GPU on a busy machine needs.
  host.link.setForeground(false);

  const state = host.link.state.get();
  if (state.kind !== 'mounted') throw new Error('The host has no page');
  state.connection.attach(messages => engine.inject(scriptFor(messages)));
  await engine.load({ html, baseUrl: PAGE_BASE_URL }, text => {
    if (JSON.parse(text).type === 'failed') failures.push(text);
    state.connection.receive(text);
  });

  await expect
    .poll(() => failures.length > 0 || !host.progress.busy.get(), {
      timeout: 120_000,
      intervals: [200],
    })
    .toBe(true);
  expect(failures).toEqual([]);
  mkdirSync(fromRoot('test-results/screenshots'), { recursive: true });
  return {
    labels: host.viewer.labels.get(),
    picture: async () =>
      PNG.sync.read(
        await engine.screenshot(
          fromRoot(`test-results/screenshots/${name}.png`),
        ),
      ),
  };
}

function offsetsIn({ width, height }: PNG, box: ScreenRect) {
  const offsets: number[] = [];
  for (
    let y = Math.max(0, Math.floor(box.y));
    y < Math.min(height, box.y + box.height);
    y++
  ) {
    for (
      let x = Math.max(0, Math.floor(box.x));
      x < Math.min(width, box.x + box.width);
      x++
    ) {
      offsets.push(4 * (y * width + x));
    }
  }
  return offsets;
}

/** By day, labels are near black against the sky. */
const inkIn = (picture: PNG, box: ScreenRect) =>
  offsetsIn(picture, box).filter(offset => picture.data[offset + 2] < 110)
    .length;

function without(boxes: ScreenRect[], picture: PNG) {
  const pixels = Uint8Array.from(picture.data);
  for (const offset of boxes.flatMap(box => offsetsIn(picture, box)))
    pixels.fill(255, offset, offset + 4);
  return pixels;
}

test.use({ sources: hasShared ? 'shared' : 'sample' });

test('the renderer page draws the same labelled view in WebKit as in Chromium', async ({
  page,
  scene,
  viewport,
}) => {
  test.skip(!hasWebKitGtk(), 'needs WebKitGTK and Xvfb');
  test.slow();
  const { width, height } = viewport!;
  const inChromium = await draw(chromiumEngine(page), scene, 'page-chromium');
  const expected = await inChromium.picture();

  const webKit = webKitEngine({ width, height });
  try {
    const inWebKit = await draw(webKit, scene, 'page-webkit');
    const [label, chromiumLabel] = [inWebKit, inChromium].map(({ labels }) =>
      labels.find(({ place }) => place.name === scene.summit),
    );
    expect(label?.spoken).toMatch(
      hasShared ? 'Matterhorn, 4,478 m' : scene.summit!,
    );
    expect(label!.dot.x).toBeCloseTo(chromiumLabel!.dot.x, 0);
    expect(label!.dot.y).toBeCloseTo(chromiumLabel!.dot.y, 0);

    // A frame reaches the screen a moment late.
    await expect(async () => {
      const picture = await inWebKit.picture();
      const inkRatio =
        inkIn(picture, label!.box) / inkIn(expected, chromiumLabel!.box);
      expect(Math.abs(Math.log2(inkRatio))).toBeLessThan(1);

      // The engines shape letters differently, so only the rest is compared by pixel.
      const boxes = [...inWebKit.labels, ...inChromium.labels].map(
        ({ box }) => box,
      );
      const differing = pixelmatch(
        without(boxes, picture),
        without(boxes, expected),
        undefined,
        width,
        height,
      );
      expect(differing / (width * height)).toBeLessThan(0.002);
    }).toPass({ timeout: 20_000 });
  } finally {
    await webKit.close();
  }
});
