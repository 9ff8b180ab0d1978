import NetInfo from '@react-native-community/netinfo';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { chunkFiles } from '../../src/device/chunkFiles';
import { openDatabase } from '../../src/device/database';
import { isOnline, onConnectionChange } from '../../src/device/network';
import { sqliteRepository } from '../../src/offline/sqlite';
import { disk } from './standIns/reactNativeFs';

/** Answers as React Native's does for a slice, which has no type. */
globalThis.FileReader = class {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:application/octet-stream;base64,${base64}`;
    this.onload();
  }
};

const BYTES = Buffer.from([0, 255, 128, 10, 13]);
const SHA256 = createHash('sha256').update(BYTES).digest('hex');
const ID = SHA256.slice(0, 16);
const FOLDER =
  Platform.OS === 'ios'
    ? '/app/Library/Application Support/offline'
    : '/app/files/offline';
const PATH = `${FOLDER}/chunks/${ID[0]}/${ID}`;

describe('chunk files', () => {
  beforeEach(async () => {
    disk.files.clear();
    disk.freeSpace = 1e9;
    await chunkFiles.prepare();
  });

  test('are written, listed, read and removed, outside the backup', async () => {
    expect(await chunkFiles.write(SHA256, new Blob([BYTES]))).toBe(true);
    expect(await chunkFiles.write(SHA256, new Blob([BYTES]))).toBe(true);
    expect([...disk.files.keys()]).toEqual([PATH]);
    expect(disk.folders.get(`${FOLDER}/chunks/${ID[0]}`)).toEqual({
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(await chunkFiles.list(ID[0])).toEqual([ID]);
    expect(await chunkFiles.read(ID)).toBe(BYTES.toString('base64'));
    await chunkFiles.remove([ID, ID]);
    expect(await chunkFiles.read(ID)).toBeNull();
  });

  test('content with no known hash is named by its own, and mends a damaged file', async () => {
    disk.files.set(PATH, Buffer.from('damaged'));
    expect(await chunkFiles.add(BYTES.toString('base64'))).toBe(ID);
    expect([...disk.files]).toEqual([[PATH, BYTES]]);
  });

  test('wrong bytes, a full disk and a kill leave no file behind', async () => {
    disk.files.set(`${FOLDER}/incoming/left-over`, BYTES);
    await chunkFiles.prepare();
    expect(await chunkFiles.write(SHA256, new Blob(['other']))).toBe(false);
    expect(disk.files.size).toBe(0);
    disk.freeSpace = 2;
    await expect(chunkFiles.write(SHA256, new Blob([BYTES]))).rejects.toThrow(
      'ENOSPC',
    );
    expect(disk.files.size).toBe(0);
  });

  test('a file cut short by a power loss reads as gone', async () => {
    disk.files.set(PATH, BYTES.subarray(0, 2));
    expect(await chunkFiles.read(ID)).toBeNull();
  });
});

test('the repository works through the database adapter', async () => {
  const { tileSources, markers } = sqliteRepository(() => openDatabase('test'));
  await markers.save([]);
  await tileSources.save({
    id: 'a',
    name: 'A',
    urlTemplate: '',
    builtIn: true,
  });
  expect(await tileSources.list()).toMatchObject([{ id: 'a', builtIn: true }]);
});

test('the connection is watched with the reachability ping off, and unknown counts as online', () => {
  const configure = jest.mocked(NetInfo.configure).mock;
  const watch = jest.mocked(NetInfo.addEventListener).mock;
  expect(configure.calls[0][0].reachabilityShouldRun!()).toBe(false);
  expect(configure.invocationCallOrder[0]).toBeLessThan(
    watch.invocationCallOrder[0],
  );

  const changes: boolean[] = [];
  onConnectionChange(online => changes.push(online));
  for (const isConnected of [null, true, false, false]) {
    watch.calls[0][0]({ isConnected, isInternetReachable: false } as never);
  }
  expect([changes, isOnline()]).toEqual([[false], false]);
});
