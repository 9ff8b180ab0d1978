import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fromRoot } from '../scripts/paths';
import { expect, test } from './support/app';

function startDemo(...args: string[]) {
  return spawn(
    process.execPath,
    [
      'scripts/run.mjs',
      'scripts/demo.ts',
      '--no-open',
      '--sources',
      'packs/sample',
      ...args,
    ],
    {
      cwd: fromRoot(),
      env: { ...process.env, INIT_CWD: fromRoot() },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
}

test.use({ serviceWorkers: 'allow' });

test('the demo opens on a labelled view, which outlives its server', async ({
  app,
  page,
  scene,
  host,
}) => {
  // The demo takes over the port, which is the only one that this test may reach.
  await once(host.server.close(), 'close');
  const demo = startDemo('--port', new URL(host.origin).port);
  const exited = once(demo, 'exit');
  try {
    const { value: line } = await createInterface(demo.stdout)
      [Symbol.asyncIterator]()
      .next();
    expect(line).toMatch(
      /^Ready: http:\/\/127\.0\.0\.1:\d+\/\?lat=.*&download=1$/,
    );

    await page.goto(line.replace('Ready: ', ''));
    await expect(app.label(scene.summit!)).toBeAttached({ timeout: 120_000 });
    await expect(page.getByTestId('area-banner')).toHaveCount(0);
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  } finally {
    demo.kill();
  }
  expect(await exited).toEqual([0, null]);

  await page.reload();
  await app.settled();
  await expect(app.label(scene.summit!)).toBeAttached();
  await app.screenshot('demo-sample');
});
