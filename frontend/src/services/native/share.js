import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { downloadToFile } from './download.js';

const DOWNLOAD_PATH = `${CachesDirectoryPath}/sarsarti.jpg`;

export const share = {
  /** Renders a view to a JPEG file and returns its URI. */
  async captureView(view) {
    const location = await captureRef(view, { format: 'jpg', quality: 0.9, result: 'tmpfile' });
    // view-shot returns a URI on Android and a bare path on iOS.
    return location.startsWith('file://') ? location : `file://${location}`;
  },
  /** Returns the local URI of the JPEG at `url`. */
  async downloadImage(url) {
    await downloadToFile(url, DOWNLOAD_PATH);
    return `file://${DOWNLOAD_PATH}`;
  },
  /** Resolves when the system share sheet closes, whether or not something was shared. */
  openSheet: ({ imageUri, message }) =>
    Share.open({ url: imageUri, type: 'image/jpeg', message, failOnCancel: false }),
};
