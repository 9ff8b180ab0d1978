// Stands in for the native modules of @maplibre/maplibre-react-native, as its specs declare
// them. The library's own JavaScript runs on top, and its native views render as plain hosts.
import { NativeModules } from 'react-native';

const subscribe = () => ({ remove() {} });

export const nativeCamera = { setStop: jest.fn(async () => {}) };

Object.assign(NativeModules, {
  MLRNCameraModule: nativeCamera,
  MLRNGeoJSONSourceModule: {},
  MLRNImagesModule: {},
  MLRNLocationModule: { onUpdate: subscribe },
  MLRNLogModule: { onLog: subscribe, setLogLevel() {} },
  MLRNMapViewModule: {},
  MLRNNetworkModule: {},
  MLRNOfflineModule: {},
  MLRNStaticMapModule: {},
  MLRNTransformRequestModule: {},
  MLRNVectorSourceModule: {},
});
