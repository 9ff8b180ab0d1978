import type { PageLink } from '../../src/host/pageLink';
import { DEFAULT_LOOK } from '../../src/lib/camera/look';
import { LookController } from '../../src/lib/camera/lookController';
import type { FromPage, ToPage } from '../../src/panorama/messages';
import { Pilot } from '../../src/panorama/tours/pilot';
import { Traveller } from '../../src/panorama/traveller';

const FRAME_MS = 50;

/** The page's real pilot, traveller and look, with no picture. Messages take a frame each way. */
export function startPage(link: PageLink, groundAt) {
  const { connection } = link.state.get() as never;
  const inbox: ToPage[] = [];
  const outbox: FromPage[] = [{ type: 'ready' }];
  const jobs = {
    heights: positions => positions.map(groundAt),
    arc: () => 0,
    stand: ({ lat, lon, height }) => {
      const groundM = groundAt({ lat, lon });
      const eleM = Math.max(height.eleM ?? 0, groundM + 20);
      return { eye: { lat, lon, eleM }, groundM, shownEleM: eleM };
    },
  };
  const worker = { call: async (job, ...args) => jobs[job](...args) };
  const toApp = (message: FromPage) => outbox.push(message);
  const redraw = () => {};
  const look = new LookController(DEFAULT_LOOK);
  look.resize(390, 844);
  const traveller = new Traveller(worker, toApp, redraw);
  const pilot = new Pilot({ worker, look, traveller, toApp, redraw });
  connection.attach(messages => inbox.push(...messages));

  function handle(message: ToPage) {
    if (message.type === 'ping') {
      toApp({ type: 'pong' });
    } else if (message.type === 'viewpoint') {
      traveller.goTo(message.viewpoint, message.travel);
    } else if (message.type === 'look' || message.type === 'drag') {
      look.handle(message, performance.now());
    }
    pilot.hear(message);
  }

  /** True if the last frame wanted another. */
  async function run(seconds: number) {
    let animating = false;
    for (let ms = 0; ms < seconds * 1000; ms += FRAME_MS) {
      outbox
        .splice(0)
        .forEach(said => connection.receive(JSON.stringify(said)));
      inbox.splice(0).forEach(handle);
      await jest.advanceTimersByTimeAsync(FRAME_MS);
      const nowMs = performance.now();
      const moves = [pilot.advance(nowMs), look.advance(nowMs)];
      traveller.advance(nowMs);
      animating = moves.includes(true) || traveller.moving;
    }
    return animating;
  }

  return { look, traveller, run, handle, kill: connection.killed };
}
