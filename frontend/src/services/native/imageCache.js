// Image files kept for offline reading.
import { CachesDirectoryPath, mkdir, moveFile, readdir, unlink } from '@dr.pogodin/react-native-fs';
import { downloadToFile } from './download.js';

const DIRECTORY = `${CachesDirectoryPath}/offline-images`;
// Downloads run one at a time and are moved into DIRECTORY only when complete.
const PARTIAL_DOWNLOAD_PATH = `${CachesDirectoryPath}/offline-image.partial`;

const toFileUri = (fileName) => `file://${DIRECTORY}/${fileName}`;

export const imageCache = {
  /** Returns the local URI of every cached file, by file name. */
  async list() {
    await mkdir(DIRECTORY);
    const fileNames = await readdir(DIRECTORY);
    return Object.fromEntries(fileNames.map((fileName) => [fileName, toFileUri(fileName)]));
  },
  /** Returns the local URI of the downloaded file. */
  async download(url, fileName) {
    await downloadToFile(url, PARTIAL_DOWNLOAD_PATH);
    await moveFile(PARTIAL_DOWNLOAD_PATH, `${DIRECTORY}/${fileName}`);
    return toFileUri(fileName);
  },
  remove: (fileName) => unlink(`${DIRECTORY}/${fileName}`),
};
