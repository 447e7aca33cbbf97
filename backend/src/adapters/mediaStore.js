// Stores each image's renditions in its own directory under MEDIA_DIR.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export function createMediaStore({ mediaDirectory }) {
  // Sharding by id prefix keeps each directory small.
  const getDirectory = (mediaId) => path.resolve(mediaDirectory, mediaId.slice(0, 2), mediaId);

  return {
    getDirectory,
    async save(mediaId, files) {
      const directory = getDirectory(mediaId);
      await mkdir(directory, { recursive: true });
      await Promise.all(
        files.map(({ name, data }) => writeFile(path.join(directory, name), data, { flush: true })),
      );
    },
    remove: (mediaId) => rm(getDirectory(mediaId), { recursive: true, force: true }),
  };
}
