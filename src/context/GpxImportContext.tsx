import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { importedText } from '../components/paths/wording';
import { onIncomingFile } from '../device/incomingFiles';
import { pickFile } from '../device/pickFile';
import { useProvided } from '../hooks/useProvided';
import type { UserFile } from '../lib/userFile';
import { i18n } from '../locales';
import { showView } from '../navigation/routes';
import { GpxImport } from '../offline/gpxImport';
import { usePathLibrary } from './PathsContext';
import { usePathsInView } from './PathsInViewContext';
import { useToast } from './ToastContext';

interface GpxImporting extends Pick<GpxImport, 'state' | 'dismiss'> {
  /** Opens the system's file chooser. */
  choose(): void;
}

const GpxImportContext = createContext<GpxImporting | null>(null);

export function GpxImportProvider({
  children,
}: PropsWithChildren): ReactElement {
  const library = usePathLibrary();
  const { showTrack, showMarker } = usePathsInView();
  const toast = useToast();
  const [importer] = useState(
    () =>
      new GpxImport(library, () => ({
        track: i18n.t('paths:unnamedTrack'),
        marker: i18n.t('paths:unnamedMarker'),
      })),
  );

  const take = useCallback(
    async (file: UserFile | null): Promise<void> => {
      const imported = file && (await importer.take(file));
      if (!imported) {
        return;
      }
      toast.show(importedText(imported));
      if (imported.tracks.length > 0) {
        await showTrack(imported.tracks[0]);
      } else if (imported.waypoint) {
        showMarker(imported.waypoint);
      }
    },
    [importer, toast, showTrack, showMarker],
  );

  const takeIncoming = useEffectEvent((file: UserFile) => {
    showView();
    void take(file);
  });

  // Listening anew would open the app's first file again.
  useEffect(() => {
    const stops = [
      onIncomingFile('gpx', file => takeIncoming(file)),
      onIncomingFile('failure', error => {
        showView();
        importer.fail(error);
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [importer]);

  const value = useMemo<GpxImporting>(
    () => ({
      state: importer.state,
      dismiss: importer.dismiss,
      // Any type, since few systems know GPX by its own.
      choose: () => pickFile().then(take, importer.fail),
    }),
    [importer, take],
  );

  return <GpxImportContext value={value}>{children}</GpxImportContext>;
}

export function useGpxImport(): GpxImporting {
  return useProvided(GpxImportContext, 'GpxImportProvider');
}
