import { Platform } from 'react-native';
import { locateNameIndex } from '../../src/device/nameIndexFile';

const mockPhone = {
  files: new Map<string, string>(),
  shippedId: '',
  copies: 0,
  full: false,
};

jest.mock('@dr.pogodin/react-native-fs', () => ({
  MainBundlePath: '/App.app',
  DocumentDirectoryPath: '/files',
  mkdir: async () => {},
  exists: async (path: string) => mockPhone.files.has(path),
  unlink: async (path: string) => mockPhone.files.delete(path),
  readDir: async () => [...mockPhone.files.keys()].map(path => ({ path })),
  readFileAssets: async () => mockPhone.shippedId,
  async copyFileAssets(_asset: string, into: string) {
    mockPhone.copies++;
    mockPhone.files.set(into, mockPhone.full ? 'half' : mockPhone.shippedId);
    if (mockPhone.full) {
      throw new Error('ENOSPC');
    }
  },
  async moveFile(from: string, to: string) {
    mockPhone.files.set(to, mockPhone.files.get(from)!);
    mockPhone.files.delete(from);
  },
}));

beforeEach(() =>
  Object.assign(mockPhone, {
    files: new Map(),
    shippedId: 'first',
    copies: 0,
    full: false,
  }),
);

if (Platform.OS === 'ios') {
  test('the index is read from the app bundle, with no copy', async () => {
    expect(await locateNameIndex()).toBe('/App.app/names.sqlite');
    expect(mockPhone.copies).toBe(0);
  });
} else {
  test('the index is copied once, and replaced when the app ships another', async () => {
    const path = await locateNameIndex();
    expect(path).toMatch(/^\/files\/offline\/names\//);
    expect(await locateNameIndex()).toBe(path);
    expect(mockPhone.copies).toBe(1);

    mockPhone.shippedId = 'second';
    const newPath = await locateNameIndex();
    expect([...mockPhone.files]).toEqual([[newPath, 'second']]);
  });

  test('a full disk leaves no half copy, and a later try succeeds', async () => {
    mockPhone.full = true;
    await expect(locateNameIndex()).rejects.toThrow('ENOSPC');
    expect(mockPhone.files.size).toBe(0);

    mockPhone.full = false;
    expect(mockPhone.files.get(await locateNameIndex())).toBe('first');
  });
}
