import { nativeModules } from '../../../jest/nativeModules.js';
import { share } from './share.js';

const { ReactNativeFs, RNShare, RNViewShot } = nativeModules;
const VIEW_TAG = 7;
const content = { imageUri: 'file:///cache/card.jpg', message: 'Headline' };

// react-native-share's file provider on Android covers only the internal cache.
test('captureView writes a JPEG to the internal cache', async () => {
  RNViewShot.captureRef.mockResolvedValue('/9j/');
  const uri = await share.captureView(VIEW_TAG);

  expect(RNViewShot.captureRef).toHaveBeenCalledWith(
    VIEW_TAG,
    expect.objectContaining({ format: 'jpg', result: 'base64' }),
  );
  expect(ReactNativeFs.writeFile).toHaveBeenCalledWith('/cache/sarsarti.jpg', '/9j/', {});
  expect(uri).toBe('file:///cache/sarsarti.jpg');
});

test('downloadImage returns the URI of the downloaded file', async () => {
  const uri = await share.downloadImage('https://example.com/meme.jpg');
  const [{ toFile }] = ReactNativeFs.downloadFile.mock.lastCall;
  expect(uri).toBe(`file://${toFile}`);
});

test('openSheet passes the image and the message', async () => {
  await share.openSheet(content);
  expect(RNShare.open).toHaveBeenCalledWith(
    expect.objectContaining({ urls: [content.imageUri], type: 'image/jpeg', message: 'Headline' }),
  );
});

test('openSheet resolves when the sheet is dismissed', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false });
  await expect(share.openSheet(content)).resolves.toMatchObject({ dismissedAction: true });
});
