import { nativeCamera } from './nativeMap';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AreaMap } from '../../src/components/map/AreaMap';
import { cameraOn } from '../../src/lib/map/frame';
import '../../src/locales';
import { placeNamed } from '../names/placeNamed';
import { disk } from '../offline/standIns/reactNativeFs';

const ZERMATT = { lat: 46.02, lon: 7.75 };
const base64 = text => Buffer.from(text).toString('base64');

const mockApp = {
  areas: [
    { id: '8-133-91', status: 'ready', name: 'Mont Blanc - Monte Bianco' },
    { id: '8-133-90', status: 'paused', name: null },
  ],
  user: { lat: 46.5, lon: 8 },
  viewpoint: ZERMATT,
  settings: { language: 'en' },
  names: {
    landmarks: async () => [placeNamed('Niesen', { lat: 46.65, lon: 6.65 })],
  },
  imagery: {
    catalogue: { 'imagery/7/66/45': 'abc' },
    read: async () => base64('photo'),
    credit: '© Someone',
  },
  world: { outlines: base64('{}'), shading: { '3-4-2': base64('relief') } },
};
jest.mock('../../src/context/AreasContext', () => ({
  useAreas: () => mockApp.areas,
}));
jest.mock('../../src/context/LocatingContext', () => ({
  useUserPosition: () => mockApp.user,
}));
jest.mock('../../src/context/PanoramaContext', () => ({
  useViewpoint: () => mockApp.viewpoint,
}));
jest.mock('../../src/context/SettingsContext', () => ({
  useSettings: () => mockApp,
}));
jest.mock('../../src/context/NameSearchContext', () => ({
  useNameSearch: () => mockApp.names,
}));
jest.mock('../../src/context/ImageryContext', () => ({
  useCachedImagery: () => mockApp.imagery,
}));
jest.mock('../../src/offline/worldMap', () => ({
  loadWorldMap: async () => mockApp.world,
}));
// Jest's renderer has no native handles.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual(
    'react-native/Libraries/ReactNative/RendererImplementation',
  ),
  findNodeHandle: view => view && 7,
}));

const onTap = jest.fn();
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const send = (testID, event, nativeEvent = {}) =>
  act(async () => screen.getByTestId(testID).props[event]({ nativeEvent }));
const press = testID =>
  act(async () => fireEvent.press(screen.getByTestId(testID)));
const hosts = name => screen.root.findAll(node => node.type === name);
const fileAt = url => disk.files.get(url.replace('file://', ''))?.toString();
const rolesIn = id =>
  JSON.parse(screen.getByTestId(id).props.data).features.map(
    feature => feature.properties.role,
  );

async function open() {
  render(<AreaMap focus={cameraOn(ZERMATT)} chosen={ZERMATT} onTap={onTap} />);
  await send('area-map', 'onLayout', { layout: { width: 390, height: 600 } });
  await settle();
  if (screen.queryByTestId('native-map-view')) {
    await send('native-map-view', 'onLayout');
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.freeSpace = 10e9;
});

test('the native map gets a valid style that reads only files on the phone', async () => {
  await open();
  const { mapStyle } = screen.getByTestId('native-map').props;
  const style = JSON.parse(mapStyle);
  expect(validateStyleMin(style)).toEqual([]);
  expect(mapStyle).not.toMatch(/https?:|glyphs|sprite/);
  expect(fileAt(style.sources.world.data)).toBe('{}');

  const urls = hosts('MLRNImageSource').map(({ props }) => props.url);
  expect(urls.map(fileAt)).toEqual(['relief', 'photo']);
  const order = style.layers.map(({ id }) => id);
  const [relief, photo] = screen
    .getAllByTestId('mlrn-raster-layer')
    .map(({ props }) => order.indexOf(props.beforeId));
  expect(relief).toBeGreaterThan(order.indexOf('land'));
  expect(photo).toBeGreaterThan(relief);
  expect(screen.getByTestId('map-credit')).toHaveTextContent('© Someone');

  screen.unmount();
  await settle();
  expect(fileAt(urls[1])).toBeUndefined();
});

test('areas, marks and names are drawn, and told to screen readers', async () => {
  await open();
  expect(rolesIn('map-areas')).toEqual(['ready', 'stripes', 'unfinished']);
  expect(rolesIn('map-marks')).toEqual([
    'selected',
    'viewpoint',
    'user',
    'chosen',
  ]);
  expect(
    screen.getByText('Niesen', { includeHiddenElements: true }),
  ).toBeTruthy();
  expect(screen.getByTestId('striped-area')).toHaveAccessibleName(
    'Downloaded, shown striped: Around Mont Blanc',
  );
  expect(screen.getByTestId('map-user')).toHaveAccessibleName(/46.5000° N/);
});

test('a tap gives its position, also on another copy of the world', async () => {
  await open();
  await send('native-map', 'onPress', { lngLat: [367.5, 46] });
  expect(onTap).toHaveBeenCalledWith({ lat: 46, lon: 7.5 });
});

test('the camera waits for the map, and zooms from where the user left it', async () => {
  await open();
  await press('map-zoom-out');
  expect(nativeCamera.setStop).not.toHaveBeenCalled();
  await send('native-map', 'onDidFinishLoadingStyle');
  await send('native-map', 'onRegionDidChange', { center: [9, 47], zoom: 8 });
  await press('map-zoom-in');
  expect(nativeCamera.setStop.mock.calls.map(([, stop]) => stop)).toMatchObject(
    [
      { center: [7.75, 46.02], zoom: 5 },
      { center: [9, 47], zoom: 9 },
    ],
  );
});

test('on a full phone the map says that it cannot be shown', async () => {
  disk.freeSpace = 0;
  await open();
  expect(screen.getByTestId('map-failed')).toBeOnTheScreen();
});
