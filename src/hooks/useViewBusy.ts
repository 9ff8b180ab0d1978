import { useEffect, useState } from 'react';
import { useAreas } from '../context/AreasContext';
import { usePanoramaHost, useViewpoint } from '../context/PanoramaContext';
import { areaIdAt } from '../lib/pack/area';
import { useWatched } from './useWatched';

/** True until what is on screen is complete, which it is not while its area is still arriving. */
export function useViewBusy(): boolean {
  const { progress, chunks, link } = usePanoramaHost();
  const drawing = useWatched(progress.busy);
  const stopped = useWatched(link.state).kind === 'stopped';
  const viewpoint = useViewpoint();
  const areaId = viewpoint && areaIdAt(viewpoint);
  const status = useAreas().find(area => area.id === areaId)?.status;
  const downloading = status === 'queued' || status === 'downloading';
  const [wasDownloading, setWasDownloading] = useState(downloading);

  useEffect(() => {
    // The last chunks may not have been announced yet.
    if (wasDownloading && !downloading) {
      chunks.sendCatalogue();
    }
    setWasDownloading(downloading);
  }, [chunks, downloading, wasDownloading]);

  return !stopped && (drawing || downloading || wasDownloading);
}
