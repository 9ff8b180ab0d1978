import { openingUrl } from '../device/openingLink';
import { standingAt } from '../lib/viewpoint';
import { readViewLink, type LinkReading } from '../lib/viewLink';
import { loadLastView } from './lastView';
import type { PanoramaHost } from './panoramaHost';

/** Shows the view of the link that opened the app, or else that of its last run. */
export async function openFirstView(host: PanoramaHost): Promise<LinkReading> {
  const [url, last] = await Promise.all([openingUrl(), loadLastView()]);
  const reading = readViewLink(url);
  const link = 'link' in reading ? reading.link : null;
  host.time.set(link?.epochMs ?? null);
  if (link?.position) {
    host.opening = 'link';
    host.viewer.show(standingAt(link.position), 'jump', link.look);
  } else {
    host.opening = last ? 'restored' : 'none';
    host.viewer.show(last?.viewpoint ?? null, 'jump', {
      ...last?.look,
      ...link?.look,
    });
  }
  return reading;
}
