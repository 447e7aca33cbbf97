import { nativeModules } from '../../../jest/nativeModules.js';
import { downloadToFile } from './download.js';

const { downloadFile } = nativeModules.ReactNativeFs;
const url = 'https://example.com/a.jpg';

test('downloads the URL to the given path', async () => {
  await downloadToFile(url, '/cache/a.jpg');
  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ fromUrl: url, toFile: '/cache/a.jpg' }),
  );
});

test('throws when the library resolves with an error status', async () => {
  downloadFile.mockResolvedValueOnce({ statusCode: 404 });
  await expect(downloadToFile(url, '/cache/a.jpg')).rejects.toThrow('status 404');
});
