import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useSyncExternalStore } from 'react';
import type { GeoPoint } from '../lib/geodesy/earth';

export type RouteParams = {
  View: undefined;
  Search: undefined;
  Paths: undefined;
  MarkerForm: { markerId: string } | { position: GeoPoint; name?: string };
  Layers: undefined;
  TileSourceForm: undefined;
  SetTime: undefined;
  Settings: undefined;
  Storage: undefined;
  Info: undefined;
};

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** Lets the providers, which sit above the navigator, see and steer it. */
export const navigationRef = createNavigationContainerRef<RouteParams>();

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Closes every screen over the 3D View. */
export function showView(): void {
  if (navigationRef.isReady()) {
    navigationRef.dispatch(StackActions.popTo('View'));
  }
}

function onRouteChange(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function isViewOnTop(): boolean {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return !route || route.name === 'View';
}

/** Whether the 3D View is the screen in front. */
export function useViewOnTop(): boolean {
  return useSyncExternalStore(onRouteChange, isViewOnTop);
}
