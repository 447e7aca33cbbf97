import ImageResizer from '@bam.tech/react-native-image-resizer';
import { exists, moveFile } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { photos } from './photos.js';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

test('pick asks for a JPEG or PNG and returns its URI', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///picked.jpg' }] });
  expect(await photos.pick()).toBe('file:///picked.jpg');
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'photo', restrictMimeTypes: ['image/jpeg', 'image/png'] }),
  );
});

test('pick returns null when the picker is dismissed', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await photos.pick()).toBeNull();
});

test('pick throws when the picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });
  await expect(photos.pick()).rejects.toThrow('permission');
});

test('resize re-encodes to JPEG without rotation, metadata or enlargement', () => {
  photos.resize('file:///a.heic', { maxEdge: 1600, quality: 80 });
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    { onlyScaleDown: true },
  );
});

test('save moves the file out of the cache directory', async () => {
  await photos.save({ path: '/cache/1.JPEG' }, 'a.jpg');
  expect(moveFile).toHaveBeenCalledWith('/cache/1.JPEG', '/documents/draft-photos/a.jpg');
});

test.each([
  [true, 'file:///documents/draft-photos/a.jpg'],
  [false, null],
])('findUri with exists() = %s returns %s', async (isPresent, expected) => {
  exists.mockResolvedValue(isPresent);
  expect(await photos.findUri('a.jpg')).toBe(expected);
});
