import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { shownName, sourceCredit } from '../components/imagery/sourceTexts';
import * as connection from '../device/network';
import { useProvided } from '../hooks/useProvided';
import { useWatched } from '../hooks/useWatched';
import { TileFeed } from '../host/tileFeed';
import { useAreaServices } from './AreasContext';
import type { CachedImagery } from '../lib/imagery/supply';
import { usePanoramaHost } from './PanoramaContext';
import { useToast } from './ToastContext';

const FeedContext = createContext<TileFeed | null>(null);

/** Feeds the selected source to the 3D view, and tells the user when it fails. */
export function ImageryProvider({ children }: PropsWithChildren): ReactElement {
  const { link, progress } = usePanoramaHost();
  const { imagery } = useAreaServices();
  const toast = useToast();
  const { t } = useTranslation('imagery');
  const feed = useMemo(
    () => new TileFeed(link, progress, imagery, connection),
    [link, progress, imagery],
  );

  useEffect(
    () =>
      feed.events.on('failing', ({ source, miss }) =>
        toast.show(t(`failing.${miss}`, { name: shownName(source, t) })),
      ),
    [feed, toast, t],
  );
  useEffect(
    () =>
      imagery.downloads.events.on('shortfall', ({ source, cause }) =>
        toast.show(t(`shortfall.${cause}`, { name: shownName(source, t) })),
      ),
    [imagery, toast, t],
  );
  useEffect(() => feed.open(), [feed]);

  return <FeedContext value={feed}>{children}</FeedContext>;
}

/** The credit that the 3D view's picture must carry; null while the terrain is plain. */
export function useImageryCredit(): string | null {
  const { t } = useTranslation('imagery');
  const source = useWatched(useProvided(FeedContext, 'ImageryProvider').draped);
  return source && sourceCredit(source, t);
}

/** The selected source's tiles on the device, with their credit; null if none is selected. */
export function useCachedImagery():
  (CachedImagery & { credit: string }) | null {
  const { t } = useTranslation('imagery');
  const cached = useWatched(useAreaServices().imagery.cached);
  return useMemo(
    () => cached && { ...cached, credit: sourceCredit(cached.source, t) },
    [cached, t],
  );
}
