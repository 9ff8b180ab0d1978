import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, Linking } from 'react-native';
import { App } from '../../src/App';
import { newMarker } from '../../src/lib/paths/markers';
import { navigationRef } from '../../src/navigation/routes';
import { memoryRepository } from '../../src/offline/memory';
import { page } from '../host/standInWebView';
import { disk } from '../offline/standIns/reactNativeFs';
import { gpx, trk } from './gpxFiles';

let mockRepository;
jest.mock('react-native-webview', () => require('../host/standInWebView'));
jest.mock('../../src/offline/sqlite', () => ({
  sqliteRepository: () => mockRepository,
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

jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
}));

const SPOT = { lat: 46, lon: 7.7, eleM: 2500 };
const alert = jest.spyOn(Alert, 'alert');

const pass = () => act(() => jest.advanceTimersByTimeAsync(100));
const rows = () =>
  screen
    .queryAllByTestId('path-item')
    .map(row => row.props.accessibilityLabel.split(',')[0]);

async function press(testID, index = 0) {
  fireEvent.press(screen.getAllByTestId(testID)[index]);
  await pass();
}

async function answer(label) {
  alert.mock.lastCall[2].find(({ text }) => text === label).onPress();
  await pass();
}

async function start(url = 'app:///?lat=46&lon=7.7') {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  render(<App />);
  await pass();
  await pass();
  act(() => page().start());
  await pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = () => new Promise(() => {});
  mockRepository = memoryRepository();
  alert.mockClear();
});

it('shows the track of the file that started the app', async () => {
  const text = gpx(
    trk('Höhenweg', [
      [46, 7],
      [46.01, 7],
    ]),
  );
  disk.files.set('content://mail/1', Buffer.from(text));
  await start('content://mail/1');
  expect(screen.getByTestId('tour-player')).toHaveTextContent(/Höhenweg/);
  expect(
    page()
      .take()
      .map(({ type }) => type),
  ).toEqual(expect.arrayContaining(['drapedLine', 'course']));

  await press('paths-button');
  await press('delete-path');
  await answer('Delete');
  await press('back-button');
  expect(screen.queryByTestId('tour-player')).toBeNull();
  expect(page().take()).toContainEqual(
    expect.objectContaining({ type: 'drapedLine', line: null }),
  );
});

it('searches the list, and deletes only when the user is sure', async () => {
  await mockRepository.markers.save(
    ['Große Hütte', 'Spring'].map(name => newMarker(SPOT, name)),
  );
  await start();
  await press('paths-button');
  expect(rows()).toEqual(['Große Hütte', 'Spring']);
  fireEvent.changeText(screen.getByTestId('paths-search'), 'hutte GROSS');
  expect(rows()).toEqual(['Große Hütte']);
  await press('delete-path');
  await answer('Cancel');
  expect(rows()).toEqual(['Große Hütte']);
  await press('delete-path');
  await answer('Delete');
  expect(screen.getByTestId('paths-noMatch')).toBeOnTheScreen();
  expect(await mockRepository.markers.list()).toMatchObject([
    { name: 'Spring' },
  ]);
});

it('keeps what was typed through a bad name, a step back and a failed save', async () => {
  const type = text =>
    fireEvent.changeText(screen.getByTestId('marker-name'), text);
  await start();
  act(() => navigationRef.navigate('MarkerForm', { position: SPOT }));
  await press('save-marker');
  expect(screen.getByText('Give the marker a name.')).toBeOnTheScreen();
  type('x'.repeat(61));
  await press('save-marker');
  expect(screen.getByText('Use at most 60 characters.')).toBeOnTheScreen();
  type(' Camp ');
  await press('colour-blue');
  await press('back-button');
  await answer('Keep editing');
  jest
    .spyOn(mockRepository, 'saveTogether')
    .mockRejectedValueOnce(new Error('full'));
  await press('save-marker');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  await press('save-marker');
  expect(screen.queryByTestId('marker-form')).toBeNull();
  expect(alert).toHaveBeenCalledTimes(1);
  expect(await mockRepository.markers.list()).toMatchObject([
    { ...SPOT, name: 'Camp', colour: '#1A5FE0' },
  ]);
});

it('edits the marker whose pin is tapped, and redraws it', async () => {
  const marker = newMarker(SPOT, 'Camp');
  await mockRepository.markers.save([marker]);
  await start();
  act(() => page().say({ type: 'pinTapped', id: marker.id }));
  fireEvent.changeText(screen.getByTestId('marker-name'), 'Bivouac');
  await press('save-marker');
  expect(page().take()).toContainEqual({
    type: 'pins',
    pins: [expect.objectContaining({ id: marker.id, name: 'Bivouac' })],
  });
});
