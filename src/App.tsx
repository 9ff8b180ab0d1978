import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { QuestionSlot } from './components/common/askToConfirm';
import { CrashGuard } from './components/common/CrashGuard';
import { RendererPage } from './components/panorama/RendererPage';
import { AreasProvider } from './context/AreasContext';
import { DrapedLinesProvider } from './context/DrapedLinesContext';
import { GpxImportProvider } from './context/GpxImportContext';
import { ImageryProvider } from './context/ImageryContext';
import { LocatingProvider } from './context/LocatingContext';
import { NameSearchProvider } from './context/NameSearchContext';
import { PanoramaProvider } from './context/PanoramaContext';
import { PathsProvider } from './context/PathsContext';
import { PathsInViewProvider } from './context/PathsInViewContext';
import { PhotoProvider } from './context/PhotoContext';
import { RepositoryProvider } from './context/RepositoryContext';
import { RoutingProvider } from './context/RoutingContext';
import { SensorModeProvider } from './context/SensorModeContext';
import { SettingsProvider } from './context/SettingsContext';
import { ToastProvider } from './context/ToastContext';
import { ToursProvider } from './context/ToursContext';
import { PanoramaHost } from './host/panoramaHost';
import { Screens } from './navigation/Screens';

/** The page comes first and outside the providers, so that it loads while they open storage. */
function PageAndScreens(): ReactElement {
  const [host] = useState(() => new PanoramaHost());
  return (
    <GestureHandlerRootView>
      <RendererPage link={host.link} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ToastProvider>
          <RepositoryProvider>
            <AreasProvider>
              <NameSearchProvider link={host.link}>
                <PanoramaProvider host={host}>
                  <ImageryProvider>
                    <SensorModeProvider>
                      <LocatingProvider>
                        <ToursProvider>
                          <PathsProvider>
                            <DrapedLinesProvider>
                              <RoutingProvider>
                                <PhotoProvider>
                                  <PathsInViewProvider>
                                    <GpxImportProvider>
                                      <Screens />
                                    </GpxImportProvider>
                                  </PathsInViewProvider>
                                </PhotoProvider>
                              </RoutingProvider>
                            </DrapedLinesProvider>
                          </PathsProvider>
                        </ToursProvider>
                        <QuestionSlot />
                      </LocatingProvider>
                    </SensorModeProvider>
                  </ImageryProvider>
                </PanoramaProvider>
              </NameSearchProvider>
            </AreasProvider>
          </RepositoryProvider>
        </ToastProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(): ReactElement {
  return (
    <SettingsProvider>
      <CrashGuard>
        <PageAndScreens />
      </CrashGuard>
    </SettingsProvider>
  );
}
