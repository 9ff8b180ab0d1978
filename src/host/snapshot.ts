import type { PageLink } from './pageLink';

const PATIENCE_MS = 10_000;

/** The view as a JPEG in base64, with `credits` under it. */
export function takeSnapshot(link: PageLink, credits: string): Promise<string> {
  return new Promise((resolve, reject) => {
    function finish(base64: string | null): void {
      clearTimeout(timer);
      stops.forEach(stop => stop());
      if (base64 === null) {
        reject(new Error('The page made no snapshot'));
      } else {
        resolve(base64);
      }
    }
    const timer = setTimeout(
      () => finish(null),
      link.isReady ? PATIENCE_MS : 0,
    );
    const stops = [
      link.on('snapshot', ({ base64 }) => finish(base64)),
      link.on('lost', () => finish(null)),
    ];
    link.send({ type: 'takeSnapshot', credits });
  });
}
