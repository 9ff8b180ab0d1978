import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { DownloadList } from '../../src/components/map/DownloadList';
import { SelectedArea } from '../../src/components/map/SelectedArea';
import { Watched } from '../../src/lib/signals';
import '../../src/locales';

const ZERMATT = { lat: 46.02, lon: 7.75 };

const mockApp = {
  areas: [],
  online: true,
  settings: { language: 'en' },
  store: { problem: null },
  downloads: { start: jest.fn(), stop: jest.fn() },
  offers: { offer: jest.fn() },
  imagery: { downloads: { progress: new Watched(null) } },
};
jest.mock('../../src/context/AreasContext', () => ({
  useAreaServices: () => mockApp,
  useDownloads: () => mockApp.downloads,
  useAreas: () => mockApp.areas,
}));
jest.mock('../../src/context/SettingsContext', () => ({
  useSettings: () => mockApp,
}));
jest.mock('../../src/hooks/useOnline', () => ({
  useOnline: () => mockApp.online,
}));

const area = (id, status, failureReason = null) => ({
  id,
  name: id,
  status,
  failureReason,
  bytesDone: 3e6,
  bytesTotal: 12e6,
});

async function select() {
  render(<SelectedArea title="Zermatt" position={ZERMATT} onView={() => {}} />);
  await act(async () => {});
  return screen.getByTestId('selected-area');
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockApp, { areas: [], online: true });
  mockApp.offers.offer.mockResolvedValue({ kind: 'available', bytes: 12e6 });
});

test('a selected area shows its size, and can be queued while another downloads', async () => {
  mockApp.areas = [area('8-1-1', 'downloading')];
  expect(await select()).toHaveTextContent(/12 MB/);
  fireEvent.press(screen.getByTestId('download-selected'));
  expect(mockApp.downloads.start).toHaveBeenCalledWith('8-133-91', ZERMATT);
});

test('offline, the host is not asked, and the view is still offered', async () => {
  mockApp.online = false;
  expect(await select()).toHaveTextContent(/Connect to download it/);
  expect(mockApp.offers.offer).not.toHaveBeenCalled();
  expect(screen.queryByTestId('download-selected')).toBeNull();
  expect(screen.getByTestId('view-from-here')).toBeOnTheScreen();
});

test('each other unfinished area has its progress or reason, and its own button', () => {
  mockApp.areas = [
    area('8-1-1', 'downloading'),
    area('8-1-2', 'queued'),
    area('8-1-3', 'failed', 'refused:503'),
    area('8-1-4', 'ready'),
    area('8-1-5', 'paused'),
  ];
  render(<DownloadList selected="8-1-5" />);
  const rows = screen.getAllByTestId('download-row');
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveTextContent(/3 MB of 12 MB \(25 %\)/);
  expect(rows[2]).toHaveTextContent(/Server refused \(503\)/);
  fireEvent.press(within(rows[1]).getByTestId('stop-download'));
  fireEvent.press(within(rows[2]).getByTestId('resume-download'));
  expect(mockApp.downloads.stop).toHaveBeenCalledWith('8-1-2');
  expect(mockApp.downloads.start).toHaveBeenCalledWith('8-1-3', undefined);
});
