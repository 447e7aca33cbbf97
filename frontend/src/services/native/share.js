import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { downloadToFile } from './download.js';

// react-native-share's Android file provider exposes only the internal cache directory, whereas
// view-shot may write its own temporary file to the external one.
const SHARED_IMAGE_PATH = `${CachesDirectoryPath}/sarsarti.jpg`;
const SHARED_IMAGE_URI = `file://${SHARED_IMAGE_PATH}`;

export const share = {
  /** Renders a view to a JPEG file and returns its URI. */
  async captureView(view) {
    const base64 = await captureRef(view, { format: 'jpg', quality: 0.9, result: 'base64' });
    await writeFile(SHARED_IMAGE_PATH, base64, 'base64');
    return SHARED_IMAGE_URI;
  },
  /** Returns the local URI of the JPEG at `url`. */
  async downloadImage(url) {
    await downloadToFile(url, SHARED_IMAGE_PATH);
    return SHARED_IMAGE_URI;
  },
  /** Resolves when the system share sheet closes, whether or not something was shared. */
  openSheet: ({ imageUri, message }) =>
    Share.open({ url: imageUri, type: 'image/jpeg', message, failOnCancel: false }),
};
