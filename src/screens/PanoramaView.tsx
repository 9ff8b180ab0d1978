import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AreaBanner } from '../components/areas/AreaBanner';
import { ImageryCredit } from '../components/imagery/ImageryCredit';
import { LocatePrompt } from '../components/locating/LocatePrompt';
import { LocateStatus } from '../components/locating/LocateStatus';
import { useBarActions } from '../components/panorama/barActions';
import { ControlLayout } from '../components/panorama/ControlLayout';
import { PageDisplay } from '../components/panorama/PageDisplay';
import { SkyStatusBar } from '../components/panorama/SkyStatusBar';
import { StandInScene } from '../components/panorama/StandInScene';
import { StoppedNotice } from '../components/panorama/StoppedNotice';
import { TouchSurface } from '../components/panorama/TouchSurface';
import { useOpenTask } from '../components/panorama/useOpenTask';
import { ViewButtons } from '../components/panorama/ViewButtons';
import { ViewpointCorner } from '../components/panorama/ViewpointCorner';
import { Welcome } from '../components/panorama/Welcome';
import { ImportNotice } from '../components/paths/ImportStatus';
import { PhotoCard } from '../components/photo/PhotoCard';
import { SpotSheets } from '../components/place/SpotSheets';
import { CompassCorrection } from '../components/sensor/CompassCorrection';
import { TimeChip } from '../components/sky/TimeChip';
import { useSkyGrid } from '../components/sky/useSkyGrid';
import { TourPlayer } from '../components/tours/TourPlayer';
import { RouteResult } from '../components/trails/RouteResult';
import { TrailLegend } from '../components/trails/TrailLegend';
import { usePanoramaHost } from '../context/PanoramaContext';
import { useWatched } from '../hooks/useWatched';

/** The 3D View: a clear screen of controls, with the renderer's page showing through. */
export function PanoramaView(): ReactElement {
  const host = usePanoramaHost();
  const page = useWatched(host.link.state);
  const barActions = useBarActions();
  const task = useOpenTask();
  const docked = task !== null && task !== 'route';
  const [hasViewpoint, setHasViewpoint] = useState(host.viewpoint !== null);
  const [hasTerrain, setHasTerrain] = useState(hasViewpoint);
  useSkyGrid();
  const stopped = page.kind === 'stopped';

  // Subscribed by hand, so that following the user does not render the whole screen.
  useEffect(() => {
    setHasViewpoint(host.viewpoint !== null);
    return host.on('moved', () => setHasViewpoint(true));
  }, [host]);
  useEffect(() => host.on('stood', () => setHasTerrain(true)), [host]);

  return (
    <View style={styles.screen}>
      <PageDisplay>
        <TouchSurface />
        <StandInScene shown={stopped || !hasTerrain} />
        <SkyStatusBar />
        <ControlLayout
          status={
            <>
              <LocateStatus />
              <CompassCorrection />
              <TimeChip />
            </>
          }
          notices={
            <>
              {stopped && (
                <StoppedNotice
                  reason={page.reason}
                  onRetry={() => host.link.retry()}
                />
              )}
              <ImportNotice />
              <LocatePrompt />
              <AreaBanner />
              {task !== 'tour' && <RouteResult />}
            </>
          }
          headline={!hasViewpoint && <Welcome />}
          corner={
            <>
              {!task && <TrailLegend />}
              <ViewpointCorner />
            </>
          }
          dock={
            docked && (
              <>
                <PhotoCard />
                <TourPlayer />
              </>
            )
          }
          credit={<ImageryCredit />}
          buttons={
            <ViewButtons hasView={hasViewpoint && !stopped} docked={docked} />
          }
          barActions={barActions}
        />
      </PageDisplay>
      <SpotSheets />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
