import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useLandscape } from '../components/panorama/ControlLayout';
import { APP_NAME } from '../config';
import { Info } from '../screens/Info';
import { Layers } from '../screens/Layers';
import { MarkerForm } from '../screens/MarkerForm';
import { PanoramaView } from '../screens/PanoramaView';
import { PathsAndMarkers } from '../screens/PathsAndMarkers';
import { PlaceSearch } from '../screens/PlaceSearch';
import { SetTime } from '../screens/SetTime';
import { Settings } from '../screens/Settings';
import { StorageList } from '../screens/StorageList';
import { TileSourceForm } from '../screens/TileSourceForm';
import { useTheme } from '../styles/theme';
import { navigationRef, type RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const SLIDES_UP = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
} as const;

const DOCUMENT_TITLE = { formatter: () => APP_NAME };

function useNavigationTheme(): Theme {
  const { palette, dark } = useTheme();
  return useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        // The renderer's page lies behind the navigator; other screens paint their own ground.
        background: 'transparent',
        primary: palette.accentText,
        card: palette.background,
        text: palette.text,
        border: palette.border,
      },
    };
  }, [palette, dark]);
}

export function Screens(): ReactElement {
  const theme = useNavigationTheme();
  const landscape = useLandscape();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      {/* iOS asks the stack's top screen about the status bar, so StatusBar would do nothing. */}
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: theme.dark ? 'light' : 'dark',
          statusBarHidden: false,
        }}
      >
        <Stack.Screen
          name="View"
          component={PanoramaView}
          options={{ statusBarStyle: 'light', statusBarHidden: landscape }}
        />
        <Stack.Screen name="Search" component={PlaceSearch} />
        <Stack.Screen name="Layers" component={Layers} />
        <Stack.Screen
          name="TileSourceForm"
          component={TileSourceForm}
          options={SLIDES_UP}
        />
        <Stack.Screen name="SetTime" component={SetTime} options={SLIDES_UP} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="Storage" component={StorageList} />
        <Stack.Screen name="Info" component={Info} />
        <Stack.Screen name="Paths" component={PathsAndMarkers} />
        <Stack.Screen
          name="MarkerForm"
          component={MarkerForm}
          options={SLIDES_UP}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
