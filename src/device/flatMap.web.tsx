import { lazy, Suspense, type ReactElement } from 'react';
import type { FlatMapProps } from './flatMapApi';

// The library is as large as the rest of the app, so it loads with the first map.
const GlMap = lazy(() =>
  import('./glMap.web').then(
    loaded => ({ default: loaded.GlMap }),
    () => ({ default: Unavailable }),
  ),
);

function Unavailable({ onFailure }: FlatMapProps): ReactElement {
  return <div ref={() => onFailure()} />;
}

export function FlatMap(props: FlatMapProps): ReactElement {
  return (
    <Suspense>
      <GlMap {...props} />
    </Suspense>
  );
}
