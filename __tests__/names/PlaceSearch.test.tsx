import '@shopify/flash-list/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { Place } from '../../src/lib/place';
import { Watched } from '../../src/lib/signals';
import '../../src/locales';
import { PlaceSearch } from '../../src/screens/PlaceSearch';
import { placeNamed } from './placeNamed';

const mockApp = {
  names: {
    search: jest.fn(),
    areaNames: { status: new Watched('complete'), follow: () => () => {} },
  },
  panorama: { move: jest.fn(), viewpoint: { lat: 1, lon: 2 } },
  navigation: { popTo: jest.fn() },
  settings: { units: 'metric', language: 'en-GB' },
  user: null as { lat: number; lon: number } | null,
};
jest.mock('../../src/context/NameSearchContext', () => ({
  useNameSearch: () => mockApp.names,
}));
jest.mock('../../src/context/PanoramaContext', () => ({
  usePanorama: () => mockApp.panorama,
}));
jest.mock('../../src/context/LocatingContext', () => ({
  useUserPosition: () => mockApp.user,
}));
jest.mock('../../src/context/SettingsContext', () => ({
  useSettings: () => mockApp,
}));
jest.mock('../../src/navigation/routes', () => ({
  useAppNavigation: () => mockApp.navigation,
}));
jest.mock('../../src/context/AreasContext', () => ({
  useAreas: () => [],
  useAreaServices: () => ({ store: {} }),
}));
jest.mock('../../src/hooks/useOnline', () => ({ useOnline: () => false }));
jest.mock('../../src/components/map/AreaMap', () => ({ AreaMap: () => null }));
jest.mock('../../src/components/common/ToastSlot', () => ({
  ToastSlot: () => null,
}));

const matterhorn = placeNamed('Matterhorn', {
  altNames: ['Cervino'],
  countryCode: 'CH',
  elevationM: 4478,
});

const type = (text: string) =>
  act(async () =>
    fireEvent.changeText(screen.getByTestId('search-field'), text),
  );
const press = (testID: string) =>
  act(async () => fireEvent.press(screen.getByTestId(testID)));

async function open() {
  render(<PlaceSearch />);
  await act(async () => {});
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  mockApp.user = null;
  mockApp.settings.units = 'metric';
  mockApp.names.search.mockImplementation(async query =>
    query ? [matterhorn] : [],
  );
});

test('a row gives name, matched name, kind, country and height in the chosen unit', async () => {
  mockApp.settings.units = 'imperial';
  await open();
  await type('cerv');
  expect(
    screen.getByLabelText(
      'Matterhorn (Cervino), Summit · Switzerland · 14,692 ft',
    ),
  ).toBeOnTheScreen();
});

test('a chosen summit is stood on, and is a recent search the next time', async () => {
  await open();
  await type('matt');
  await press('search-result');
  const [{ viewpoint, cause }] = mockApp.panorama.move.mock.calls[0];
  expect(cause).toBe('choice');
  expect(viewpoint).toMatchObject({
    lat: 46,
    lon: 8,
    height: { kind: 'ground' },
  });
  expect(viewpoint.snapM).toBeGreaterThanOrEqual(150);
  await press('view-from-here');
  expect(mockApp.navigation.popTo).toHaveBeenCalledWith('View');
  expect(mockApp.panorama.move).toHaveBeenCalledTimes(1);

  screen.unmount();
  await open();
  await press('recent-search');
  expect(screen.getByTestId('search-field')).toHaveDisplayValue('Matterhorn');
  await type('');
  await press('clear-recent-searches');
  screen.unmount();
  await open();
  expect(screen.getByTestId('search-start')).toBeOnTheScreen();
});

test('distance counts from the user, else from the view', async () => {
  await open();
  await type('m');
  expect(mockApp.names.search).toHaveBeenLastCalledWith('m', {
    lat: 1,
    lon: 2,
  });
  mockApp.user = { lat: 3, lon: 4 };
  await type('ma');
  expect(mockApp.names.search).toHaveBeenLastCalledWith('ma', {
    lat: 3,
    lon: 4,
  });
});

test('typing during a slow search skips to the latest query', async () => {
  await open();
  let finish = (_places: Place[]) => {};
  mockApp.names.search.mockReturnValueOnce(
    new Promise(resolve => (finish = resolve)),
  );
  for (const text of ['m', 'ma', 'mat']) {
    await type(text);
  }
  await act(async () => finish([placeNamed('Mönch')]));
  expect(mockApp.names.search.mock.calls.map(([query]) => query)).toEqual([
    '',
    'm',
    'mat',
  ]);
  expect(screen.getByTestId('search-result')).toHaveTextContent(/^Matterhorn/);
});

test('results are looked up again once the names of downloads have been added', async () => {
  const { status } = mockApp.names.areaNames;
  status.set('adding');
  await open();
  await type('m');
  expect(screen.getByTestId('area-names-note')).toHaveTextContent(/^Adding/);
  mockApp.names.search.mockResolvedValue([placeNamed('Mettelhorn')]);
  await act(async () => status.set('complete'));
  expect(screen.getByTestId('search-result')).toHaveTextContent(/^Mettelhorn/);
  expect(screen.queryByTestId('area-names-note')).toBeNull();
});

test('without the index, coordinates still work and names can be tried again', async () => {
  mockApp.names.search.mockRejectedValue(new Error('ENOSPC'));
  await open();
  await type('-33.5, -70.25');
  await press('search-result');
  expect(mockApp.panorama.move.mock.calls[0][0].viewpoint).toMatchObject({
    lat: -33.5,
    lon: -70.25,
  });

  await type('matt');
  mockApp.names.search.mockResolvedValue([]);
  await press('search-retry');
  await waitFor(() =>
    expect(screen.getByTestId('search-none')).toBeOnTheScreen(),
  );
});
