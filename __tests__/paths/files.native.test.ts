import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { onIncomingFile } from '../../src/device/incomingFiles';
import { pickFile } from '../../src/device/pickFile';
import { shareFile } from '../../src/device/shareFile';
import { FileTooLarge, MAX_FILE_BYTES } from '../../src/lib/userFile';
import * as fs from '../offline/standIns/reactNativeFs';

const { files } = fs.disk;
const JPEG = Buffer.from('ffd8ffe000104a4649460001', 'hex');
const textOf = async file => Buffer.from(await file.read(0, 99)).toString();

function next(kind) {
  return new Promise<never>(resolve => {
    const stop = onIncomingFile(kind, arrival => {
      stop();
      resolve(arrival);
    });
  });
}

function openWhileRunning(url) {
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
}

beforeEach(() => {
  files.clear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
});

it('opens the file that started the app, from a copy that it can free', async () => {
  files.set('content://mail/attachments/7', Buffer.from('<gpx/>'));
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue('content://mail/attachments/7');
  const file = await next('gpx');
  files.delete('content://mail/attachments/7');
  expect([file.name, await textOf(file)]).toEqual([null, '<gpx/>']);
  expect(await file.read(6, 10)).toHaveLength(0);
  await file.release();
  expect(files.size).toBe(0);
});

it('tells a photo by its content, and clears only the inbox of iOS', async () => {
  const path = '/app/Documents/Inbox/Grüne Alp.gpx';
  files.set(path, JPEG);
  const arriving = next('photo');
  openWhileRunning('https://example.org/?lat=1');
  openWhileRunning(`file://${encodeURI(path)}`);
  expect((await arriving).name).toBe('Grüne Alp.gpx');
  expect(files.has(path)).toBe(Platform.OS === 'android');
});

it('tells of a file that cannot be opened', async () => {
  const failing = next('failure');
  openWhileRunning('content://gone/1');
  expect(String(await failing)).toMatch('ENOENT');
});

it('picks a file by the name in its address, or none', async () => {
  expect(await pickFile()).toBeNull();
  const address = 'content://docs/document/primary%3ADownload%2FMy%20hike.gpx';
  files.set(address, Buffer.from('<gpx/>'));
  fs.pickFile.mockResolvedValueOnce([address]);
  expect(await pickFile()).toMatchObject({ name: 'My hike.gpx', bytes: 6 });
});

it('refuses a file that is too large without copying it', async () => {
  files.set('bookmark://film', Buffer.allocUnsafe(MAX_FILE_BYTES + 1));
  fs.pickFile.mockResolvedValueOnce(['bookmark://film']);
  await expect(pickFile()).rejects.toBeInstanceOf(FileTooLarge);
  expect(files.size).toBe(1);
});

it('shares from the cache folder', async () => {
  await shareFile({
    name: 'a.gpx',
    mimeType: 'application/gpx+xml',
    text: 'Ü',
  });
  expect(String(files.get('/app/cache/outgoing/a.gpx'))).toBe('Ü');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app/cache/outgoing/a.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});
