import { nativeModules } from '../../../jest/nativeModules.js';
import { imageCache } from './imageCache.js';

const { downloadFile, moveFile, readDir, unlink } = nativeModules.ReactNativeFs;
const url = 'https://example.com/card.webp';
const cachedPath = '/cache/offline-images/a.webp';

beforeEach(() => jest.clearAllMocks());

test('list returns a file URI for each file name', async () => {
  readDir.mockResolvedValueOnce([{ name: 'a.webp', path: cachedPath }]);
  expect(await imageCache.list()).toEqual({ 'a.webp': `file://${cachedPath}` });
});

test('download moves the completed file into the cache', async () => {
  expect(await imageCache.download(url, 'a.webp')).toBe(`file://${cachedPath}`);
  const [{ toFile }] = downloadFile.mock.lastCall;
  expect(moveFile).toHaveBeenCalledWith(toFile, cachedPath, {});
});

test('an interrupted download adds nothing to the cache', async () => {
  downloadFile.mockRejectedValueOnce(new Error('Connection reset'));
  await expect(imageCache.download(url, 'a.webp')).rejects.toThrow('Connection reset');
  expect(moveFile).not.toHaveBeenCalled();
});

test('remove deletes the cached file', async () => {
  await imageCache.remove('a.webp');
  expect(unlink).toHaveBeenCalledWith(cachedPath);
});
