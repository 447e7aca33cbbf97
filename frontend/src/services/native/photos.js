// Picks, re-encodes and stores photo files.
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

// The system may empty the cache directory, where the resizer writes. iOS moves this directory on
// an app update, so callers store a file name and never a path.
const DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;

export const photos = {
  /** Returns the URI of the picked image, or null if the picker was dismissed. */
  async pick() {
    const { assets, didCancel, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      restrictMimeTypes: ['image/jpeg', 'image/png'],
    });
    if (errorCode) throw new Error(`The image picker failed with "${errorCode}": ${errorMessage}`);
    return didCancel ? null : assets[0].uri;
  },
  /** Returns a temporary JPEG, upright and without metadata, as `{ uri, size }`. */
  resize: (uri, { maxEdge, quality }) =>
    ImageResizer.createResizedImage(uri, maxEdge, maxEdge, 'JPEG', quality, 0, null, false, {
      onlyScaleDown: true,
    }),
  /** Moves a result of `resize` to permanent storage. */
  async save(photo, fileName) {
    await mkdir(DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(photo.path, `${DIRECTORY}/${fileName}`);
  },
  /** Returns the URI of a saved photo, or null if the file is missing. */
  async findUri(fileName) {
    const path = `${DIRECTORY}/${fileName}`;
    return (await exists(path)) ? `file://${path}` : null;
  },
  remove: (fileName) => unlink(`${DIRECTORY}/${fileName}`),
  /** Returns the value that FormData takes for the file at `uri`. */
  createFormPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
