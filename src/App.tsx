import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashGuard } from './components/common/CrashGuard';
import { RendererPage } from './components/panorama/RendererPage';
import { AreasProvider } from './context/AreasContext';
import { LocatingProvider } from './context/LocatingContext';
import { NameSearchProvider } from './context/NameSearchContext';
import { PanoramaProvider } from './context/PanoramaContext';
import { RepositoryProvider } from './context/RepositoryContext';
import { SensorModeProvider } from './context/SensorModeContext';
import { SettingsProvider } from './context/SettingsContext';
import { ToastProvider } from './context/ToastContext';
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
              <NameSearchProvider>
                <PanoramaProvider host={host}>
                  <SensorModeProvider>
                    <LocatingProvider>
                      <Screens />
                    </LocatingProvider>
                  </SensorModeProvider>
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
