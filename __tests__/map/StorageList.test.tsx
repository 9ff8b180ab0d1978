import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import '../../src/locales';
import { AreaStore } from '../../src/offline/areaStore';
import { DownloadQueue } from '../../src/offline/downloads/downloadQueue';
import { memoryRepository } from '../../src/offline/memory';
import { StorageList } from '../../src/screens/StorageList';

const mockApp = {
  services: null,
  names: { areaNames: { bytes: jest.fn(), tidy: jest.fn() } },
  toast: { show: jest.fn() },
  settings: { language: 'en' },
};
jest.mock('../../src/context/AreasContext', () => ({
  useAreaServices: () => mockApp.services,
  useAreas() {
    const { store } = mockApp.services;
    const { useSyncExternalStore } = require('react');
    return useSyncExternalStore(store.subscribe, () => store.areas);
  },
}));
jest.mock('../../src/context/NameSearchContext', () => ({
  useNameSearch: () => mockApp.names,
}));
jest.mock('../../src/context/SettingsContext', () => ({
  useSettings: () => mockApp,
}));
jest.mock('../../src/context/ToastContext', () => ({
  useToast: () => mockApp.toast,
  useShownToast: () => null,
}));
jest.mock('../../src/navigation/routes', () => ({
  useAppNavigation: () => ({}),
}));

const files = { remove: jest.fn(), prepare: jest.fn(), list: async () => [] };
const chunk = (key, megabytes) => ({
  key,
  contentId: key,
  bytes: megabytes * 1e6,
});
const CAMP = {
  id: 'camp',
  name: 'Camp',
  colour: '#DC143C',
  lat: 46,
  lon: 8,
  eleM: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** A ready area with imagery, and its paused neighbour. They share 4 MB. */
async function open() {
  jest.clearAllMocks();
  const repository = memoryRepository();
  await repository.markers.save([CAMP]);
  const store = new AreaStore(repository, files);
  const shared = chunk('elevation/7/66/45', 4);
  const photo = chunk('imagery/8/133/91', 6);
  const own = chunk('elevation/8/133/90', 1);
  const missing = chunk('elevation/9/266/180', 30);
  await store.update('8-133-91', { name: 'Dom', status: 'ready' });
  await store.setNeeded('8-133-91', 'pack', [shared]);
  await store.setNeeded('8-133-91', 'satellite', [photo]);
  await store.update('8-133-90', { name: 'Niesen', status: 'paused' });
  await store.setNeeded('8-133-90', 'pack', [shared, own, missing]);
  await store.markDone([shared.key, photo.key, own.key]);
  mockApp.services = {
    store,
    downloads: new DownloadQueue(store, files, [], {}),
  };
  mockApp.names.areaNames.bytes.mockImplementation(async () =>
    store.areas.length > 0 ? 2e6 : 0,
  );
  render(<StorageList />);
  await act(async () => {});
  return repository;
}

async function pressAndAnswer(button, answer: string) {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, choices) =>
      choices.find(({ text }) => text === answer).onPress(),
    );
  await act(async () => fireEvent.press(button));
}

const total = () => screen.getByTestId('storage-total');

test('the total counts shared terrain once, with imagery, names and unfinished areas', async () => {
  await open();
  expect(total()).toHaveTextContent('13 MB');
  const [dom, niesen] = screen.getAllByTestId('stored-area');
  expect(dom).toHaveTextContent('Around Dom10 MB; deleting it frees 6 MB');
  expect(niesen).toHaveTextContent(/5 MB; deleting it frees 1 MB · .*paused/);

  await pressAndAnswer(screen.getAllByTestId('delete-area')[0], 'Delete');
  expect(total()).toHaveTextContent('7 MB');
  expect(files.remove.mock.calls.flat(2)).toEqual(['imagery/8/133/91']);
});

test('deleting all asks first, and keeps markers', async () => {
  const repository = await open();
  await pressAndAnswer(screen.getByTestId('delete-all-areas'), 'Cancel');
  expect(total()).toHaveTextContent('13 MB');
  await pressAndAnswer(screen.getByTestId('delete-all-areas'), 'Delete');
  expect(total()).toHaveTextContent('0 kB');
  expect(screen.getByTestId('storage-empty')).toBeOnTheScreen();
  expect(await repository.markers.list()).toEqual([CAMP]);
});

test('a deletion that fails is reported, and the area stays listed', async () => {
  await open();
  files.remove.mockRejectedValueOnce(new Error('EIO'));
  await pressAndAnswer(screen.getAllByTestId('delete-area')[0], 'Delete');
  expect(mockApp.toast.show).toHaveBeenCalledWith(
    expect.stringContaining('Not everything could be deleted'),
  );
  expect(screen.getAllByTestId('stored-area')).toHaveLength(2);
});
