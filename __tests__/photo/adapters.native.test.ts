import ImageEditor from '@react-native-community/image-editor';
import fc from 'fast-check';
import { Image, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { copyPhoto } from '../../src/device/copyPhoto';
import { pickPhoto } from '../../src/device/pickPhoto';
import { savePreference } from '../../src/device/preferences';
import { loadLastView } from '../../src/host/lastView';
import { readTags } from '../../src/lib/photo/readTags';
import { cameraViewpoint } from '../../src/lib/photo/shot';
import { WESTWARD } from '../host/fixtures';
import { disk, pickFile } from '../offline/standIns/reactNativeFs';
import { fileOf, heicOf, jpegOf } from './madeUpPhotos';

// React Native has a navigator with no user agent, on which exifr's bundles fail.
jest.mock('../../src/lib/photo/readTags', () => {
  Object.defineProperty(globalThis, 'navigator', {
    value: { product: 'ReactNative' },
    configurable: true,
  });
  return jest.requireActual('../../src/lib/photo/readTags');
});

const android = Platform.OS === 'android';
const PLACE = { lat: 46.5, lon: -8.25 };

function userPicks(content: Buffer) {
  disk.files.set(android ? 'content://media/7' : '/app/tmp/a b.jpg', content);
  pickFile.mockResolvedValueOnce(['content://media/7']);
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [{ uri: 'file:///app/tmp/a%20b.jpg' }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  pickFile.mockReset().mockResolvedValue([]);
});

it.each([jpegOf, heicOf])(
  'reads the position of a picked photo (%#)',
  async write => {
    userPicks(write(PLACE));
    const file = await pickPhoto();
    expect(await readTags(file!)).toMatchObject({
      latitude: 46.5,
      longitude: -8.25,
    });
    await file!.release();
    expect(
      [...disk.files.keys()].filter(path => path.startsWith('/app')),
    ).toEqual([]);
  },
);

it('picks in the way that keeps the position', async () => {
  userPicks(jpegOf(PLACE));
  await pickPhoto();
  expect({
    asked: jest.mocked(request).mock.calls,
    files: pickFile.mock.calls,
    library: jest.mocked(launchImageLibrary).mock.calls,
  }).toEqual(
    android
      ? {
          asked: [['android.permission.ACCESS_MEDIA_LOCATION']],
          files: [[{ mimeTypes: ['image/*'] }]],
          library: [],
        }
      : {
          asked: [],
          files: [],
          library: [
            [{ mediaType: 'photo', assetRepresentationMode: 'current' }],
          ],
        },
  );
});

it('tells a cancelled picker from a failed one', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await pickPhoto()).toBeNull();
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });
  pickFile.mockRejectedValue(new Error('others'));
  await expect(pickPhoto()).rejects.toThrow('others');
});

/** As strict as Android, which decodes at a power of two and then cuts. */
async function cropImage(whole, { offset, size, displaySize }) {
  let sample = 1;
  const sides = [
    ['width', 'x'],
    ['height', 'y'],
  ];
  while (
    sides.every(
      ([side]) => Math.floor(size[side] / 2 / sample) >= displaySize[side],
    )
  ) {
    sample *= 2;
  }
  for (const [side, axis] of sides) {
    const end =
      Math.round(offset[axis] / sample) + Math.round(size[side] / sample);
    expect(end).toBeLessThanOrEqual(Math.floor(whole[side] / sample));
  }
  expect(Math.max(displaySize.width, displaySize.height)).toBeLessThanOrEqual(
    2048,
  );
  disk.files.set('/app/cache/copy.jpg', Buffer.from('copy'));
  return { path: '/app/cache/copy.jpg', base64: 'Y29weQ==' };
}

it('has the system shrink a photo of any size, and leaves no copy behind', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 600, max: 16_400 }),
      fc.constantFrom(3 / 4, 1, 3 / 2, 16 / 9),
      async (width, aspect) => {
        const whole = { width, height: Math.round(width / aspect) };
        jest.spyOn(Image, 'getSize').mockImplementation(async () => whole);
        jest
          .mocked(ImageEditor.cropImage)
          .mockImplementation((_uri, crop) => cropImage(whole, crop));
        expect(await copyPhoto(fileOf(jpegOf({})))).toEqual({
          base64: 'Y29weQ==',
          aspect: expect.closeTo(aspect, 1.5),
        });
        expect(disk.files.has('/app/cache/copy.jpg')).toBe(false);
      },
    ),
  ));

it('opens again at the spot of a photo', async () => {
  const viewpoint = cameraViewpoint({ GPSAltitude: 2929 }, PLACE, null);
  await savePreference('lastView', { viewpoint, look: WESTWARD });
  expect((await loadLastView())?.viewpoint).toEqual(viewpoint);
});
