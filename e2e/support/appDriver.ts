import type { Server } from 'node:http';
import type { Socket } from 'node:net';
import { expect, type Page } from '@playwright/test';
import { fromRoot } from '../../scripts/paths';
import { viewPath, type ViewLink } from '../../scripts/web/viewLink';
import type { Scene } from './prepared';

const DRAWING_TIMEOUT_MS = 120_000;

const refuse = (socket: Socket) => socket.destroy();

/** What a user does in most flows. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly server: Server,
    private readonly scene: Scene,
  ) {}

  /** Opens a view, by default the scene's. Downloads nothing and does not wait for the picture. */
  async open(view: ViewLink = this.scene.link) {
    await this.page.goto(viewPath(view));
    await expect(this.page.getByTestId('panorama')).toBeAttached();
  }

  /** Downloads the viewpoint's area through the banner. */
  async downloadArea() {
    await this.page.getByTestId('download-area').click();
    await expect(this.page.getByTestId('area-banner')).toHaveCount(0, {
      timeout: DRAWING_TIMEOUT_MS,
    });
  }

  /** Opens a view, downloads its area and waits for the finished picture. */
  async openInstalled(view?: ViewLink) {
    await this.open(view);
    await this.downloadArea();
    await this.settled();
  }

  /** Waits until the view is complete and stays so: it learns of a change a moment late. */
  async settled() {
    await this.page.waitForFunction(
      async () => {
        const isComplete = () =>
          document
            .querySelector('[data-testid="panorama"]')
            ?.getAttribute('aria-busy') === 'false';
        for (let look = 0; look < 8; look++) {
          while (!isComplete()) {
            look = 0;
            await new Promise(resume => setTimeout(resume, 50));
          }
          await new Promise(resume => setTimeout(resume, 50));
        }
        return true;
      },
      null,
      { timeout: DRAWING_TIMEOUT_MS },
    );
  }

  /** The label of a place, by the start of its spoken name. */
  label(name: string | RegExp) {
    return this.page
      .getByRole('button', { name })
      .and(this.page.locator('[data-ref]'));
  }

  /** Flight mode. To reload afterwards, the test needs `serviceWorkers: 'allow'`. */
  async cutNetwork() {
    await this.page.evaluate(async () => {
      if (await navigator.serviceWorker.getRegistration())
        await navigator.serviceWorker.ready;
    });
    await this.page.context().setOffline(true);
    // The browser's switch does not reach every request, so the server goes silent too.
    this.server.on('connection', refuse);
    this.server.closeAllConnections();
  }

  async restoreNetwork() {
    this.server.off('connection', refuse);
    await this.page.context().setOffline(false);
  }

  /** Saves `test-results/screenshots/NAME.png`. */
  screenshot(name: string) {
    return this.page.screenshot({
      path: fromRoot('test-results/screenshots', `${name}.png`),
    });
  }
}
