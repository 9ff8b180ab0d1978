import { test as base, expect } from '@playwright/test';
import { hasShared, sharedPath } from '../../__tests__/support/shared';
import { SAMPLE_SOURCES } from '../../packs/sources';
import { serveApp } from '../../scripts/web/serveApp';
import { AppDriver } from './appDriver';
import { limitWebGlToIphone } from './iphoneWebGl';
import { preparedScene, type Scene } from './prepared';

export { expect, sharedPath };

const PACK_BUILD_TIMEOUT_MS = 600_000;

interface Fixtures {
  /** Chosen with `test.use`. Tests on `shared` are skipped without that folder. */
  sources: 'sample' | 'shared';
  scene: Scene;
  host: Awaited<ReturnType<typeof serveApp>>;
  app: AppDriver;
  /** Page errors, and requests to other hosts that no `page.route` answers. Any left fail the test. */
  problems: string[];
}

export const test = base.extend<Fixtures>({
  sources: ['sample', { option: true }],

  scene: [
    async ({ sources }, provide, testInfo) => {
      testInfo.skip(sources === 'shared' && !hasShared, 'needs ../shared');
      await provide(
        preparedScene(
          sources === 'shared' ? sharedPath('data/sources') : SAMPLE_SOURCES,
        ),
      );
    },
    { timeout: PACK_BUILD_TIMEOUT_MS },
  ],

  host: async ({ scene }, provide) => {
    const host = await serveApp(process.env.E2E_WEB_DIR!, scene, 0);
    await provide(host);
    host.server.close();
    host.server.closeAllConnections();
  },

  baseURL: ({ host }, provide) => provide(host.origin),

  problems: [
    async ({ context, host }, provide) => {
      const problems: string[] = [];
      await context.addInitScript(limitWebGlToIphone);
      context.on('weberror', failure =>
        problems.push(
          `Page error: ${failure.error().stack ?? failure.error()}`,
        ),
      );
      await context.route(
        url => /^https?:$/.test(url.protocol) && url.origin !== host.origin,
        route => {
          problems.push(`Request to another host: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page, host, scene }, provide) =>
    provide(new AppDriver(page, host.server, scene)),
});
