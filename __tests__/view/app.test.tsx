import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform, Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { App } from '../../src/App';
import { CrashGuard } from '../../src/components/common/CrashGuard';
import { savePreference } from '../../src/device/preferences';
import { navigationRef, showView } from '../../src/navigation/routes';
import {
  GORNERGRAT,
  standpointReport,
  viewReport,
  WESTWARD,
} from '../host/fixtures';
import { page } from '../host/standInWebView';

jest.mock('react-native-webview', () => require('../host/standInWebView'));
jest.mock('../../src/offline/sqlite', () => ({
  sqliteRepository: require('../../src/offline/memory').memoryRepository,
}));
jest.mock('../../src/device/chunkFiles', () => ({
  chunkFiles: {
    prepare: async () => {},
    list: async () => [],
    remove: async () => {},
  },
}));
jest.mock('../../src/device/nameIndexFile', () => ({
  locateNameIndex: () => new Promise(() => {}),
}));
jest.mock('../../src/device/position', () => ({ watchFixes: () => () => {} }));

const AT_GORNERGRAT = 'app:///?lat=45.9835&lon=7.7845';

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const panorama = () => screen.getByTestId('panorama');

/** Returns what the page is told first. */
async function start(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  render(<App />);
  await pass(50);
  await pass(50);
  act(() => page().start());
  return page().take();
}

function finishPicture() {
  act(() => {
    page().catchUp();
    page().say(standpointReport(GORNERGRAT, 3103));
    page().say(viewReport());
    page().say({ type: 'busy', busy: false });
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = () => new Promise(() => {});
  await AsyncStorage.clear();
  await savePreference('settings', { units: 'metric' });
});

it('welcomes a first start, with only the controls that can work', async () => {
  const told = await start(null);
  expect(told.map(({ type }) => type)).not.toContain('viewpoint');
  expect(screen.getByTestId('welcome')).toBeOnTheScreen();
  expect(screen.getByTestId('locate-button')).toBeOnTheScreen();
  expect(screen.queryByTestId('zoom-in')).toBeNull();
  expect(screen.queryByTestId('viewpoint')).toBeNull();
});

it('opens a link, and is busy until the picture is complete', async () => {
  const told = await start(`${AT_GORNERGRAT}&time=2026-10-12T07:50Z`);
  expect(told).toContainEqual({
    type: 'viewpoint',
    viewpoint: GORNERGRAT,
    travel: 'jump',
  });
  expect(told).toContainEqual({
    type: 'time',
    epochMs: Date.UTC(2026, 9, 12, 7, 50),
  });
  expect(panorama()).toBeBusy();
  finishPicture();
  expect(panorama()).not.toBeBusy();
  expect(screen.getByTestId('viewpoint')).toHaveTextContent(
    '3,103 m45.9835° N, 7.7845° E',
  );
});

it('stays busy while the area of the viewpoint downloads', async () => {
  await start(`${AT_GORNERGRAT}&download=1`);
  finishPicture();
  expect(panorama()).toBeBusy();
});

it('takes its units from the phone until the user has chosen', async () => {
  await AsyncStorage.clear();
  const metric = jest
    .spyOn(require('react-native-localize'), 'usesMetricSystem')
    .mockReturnValue(false);
  const told = await start(AT_GORNERGRAT);
  finishPicture();
  expect(told).toContainEqual({
    type: 'display',
    display: expect.objectContaining({ units: 'imperial' }),
  });
  expect(screen.getByTestId('viewpoint')).toHaveTextContent(/^10,180 ft/);
  metric.mockReturnValue(true);
});

it('shows the last view on the next start, also after a bad link', async () => {
  await start(AT_GORNERGRAT);
  finishPicture();
  await pass(2000);
  screen.unmount();

  const told = await start('app:///?lat=95&lon=7');
  expect(told).toContainEqual({
    type: 'viewpoint',
    viewpoint: GORNERGRAT,
    travel: 'jump',
  });
  expect(told).toContainEqual({ type: 'look', look: WESTWARD, animate: false });
  expect(screen.getByTestId('toast')).toHaveTextContent(
    /“lat” is missing or not valid/,
  );
});

it('starts afresh if the stored view is damaged', async () => {
  await AsyncStorage.setItem(
    'lastView',
    '{"version":1,"value":{"viewpoint":{"lat":nu',
  );
  await start(null);
  expect(screen.getByTestId('welcome')).toBeOnTheScreen();
});

it('lets a screen reader tap a label', async () => {
  await start(AT_GORNERGRAT);
  finishPicture();
  const label = screen.getByRole('button', { name: 'Matterhorn, 4,478 m' });
  expect(label).toHaveStyle({ left: 160, top: 280, width: 100, height: 36 });
  fireEvent(
    label,
    Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction',
  );
  expect(page().take()).toEqual([{ type: 'tap', at: { x: 210, y: 298 } }]);
});

it('passes gestures and the zoom buttons to the page', async () => {
  await start(AT_GORNERGRAT);
  const at = { x: 50, y: 60 };
  fireGestureHandler(getByGestureTestId('view-pan'), [
    { state: State.BEGAN, ...at },
    {
      state: State.ACTIVE,
      x: 60,
      y: 60,
      translationX: 0,
      translationY: 0,
      numberOfPointers: 1,
    },
    { state: State.END, velocityX: 500, velocityY: 0 },
  ]);
  fireGestureHandler(getByGestureTestId('view-long-press'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, ...at },
  ]);
  await pass(20);
  fireEvent.press(screen.getByTestId('zoom-in'));
  expect(page().take()).toMatchObject([
    { type: 'drag', phase: 'start', at },
    { type: 'drag', phase: 'move', at: { x: 60, y: 60 } },
    { type: 'drag', phase: 'end', speed: { x: 500, y: 0 } },
    { type: 'longPress', at },
    { type: 'zoomBy', factor: 1.6 },
  ]);
});

it("sets the eye's height from the viewpoint's card", async () => {
  await start(AT_GORNERGRAT);
  fireEvent.press(screen.getByTestId('viewpoint'));
  expect(screen.getByRole('radio', { name: 'Ground' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: '1 km above the ground' }));
  expect(page().take()).toMatchObject([
    {
      type: 'viewpoint',
      viewpoint: { height: { kind: 'aboveGround', heightM: 1000 } },
    },
  ]);
  expect(screen.queryByTestId('eye-heights')).toBeNull();
});

it('says what to do without WebGL, and tries again', async () => {
  await start(AT_GORNERGRAT);
  act(() => page().say({ type: 'failed', failure: 'noWebGl', detail: '' }));
  expect(screen.getByTestId('view-stopped')).toHaveTextContent(
    Platform.OS === 'ios' ? /Lockdown Mode/ : /Android System WebView/,
  );
  expect(page().mounted).toBe(false);
  fireEvent.press(screen.getByTestId('view-retry'));
  expect(page().mounted).toBe(true);
  expect(screen.queryByTestId('view-stopped')).toBeNull();
});

it('keeps the one page while Search is open', async () => {
  await start(AT_GORNERGRAT);
  const first = page();
  fireEvent.press(screen.getByTestId('search-button'));
  await pass(500);
  expect(screen.getByTestId('search-field')).toBeOnTheScreen();
  fireEvent.press(screen.getByTestId('back-button'));
  await pass(500);
  expect(screen.queryByTestId('search-field')).toBeNull();
  expect(first.mounted).toBe(true);
});

it('opens every screen, each with status icons that suit its ground', async () => {
  await start(AT_GORNERGRAT);
  finishPicture();
  const screens = {
    Search: 'search-screen',
    Paths: 'paths-screen',
    MarkerForm: 'marker-form',
    Layers: 'layers-screen',
    TileSourceForm: 'source-form',
    SetTime: 'set-time',
    Settings: 'settings',
    Storage: 'storage-screen',
    Info: 'info',
  };
  expect(navigationRef.getRootState().routeNames.slice().sort()).toEqual(
    ['View', ...Object.keys(screens)].sort(),
  );
  const iconStyles = () =>
    screen.root
      .findAll(
        ({ type, props }) => typeof type === 'string' && props.statusBarStyle,
      )
      .map(({ props }) => props.statusBarStyle);
  for (const [name, testID] of Object.entries(screens)) {
    act(() =>
      navigationRef.navigate(name, { position: { ...GORNERGRAT, eleM: 3103 } }),
    );
    await pass(50);
    expect(screen.getByTestId(testID)).toBeOnTheScreen();
    expect(iconStyles()).toEqual(['light', 'dark']);
    act(showView);
  }
});

it('asks for a route from the point menu, and shows its card', async () => {
  await start(AT_GORNERGRAT);
  finishPicture();
  const point = { lat: 45.99, lon: 7.7, eleM: 2500 };
  act(() => page().say({ type: 'groundPressed', point }));
  await pass(50);
  fireEvent.press(screen.getByTestId('spot-routeHere'));
  await pass(50);
  expect(screen.getByTestId('route-result')).toBeOnTheScreen();
});

it('names an error in rendering, and recovers', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Screen() {
    if (broken) {
      throw new Error('No such summit');
    }
    return <Text>Mended</Text>;
  }
  render(
    <CrashGuard>
      <Screen />
    </CrashGuard>,
  );
  expect(screen.getByText('Error: No such summit')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByTestId('crash-retry'));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
