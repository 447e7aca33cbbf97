// The device's copies of card images: those of retained stories, and those of the cards on screen.
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { getRenditionUrl, parseMediaId } from '@sarsarti/rules/images.js';
import { platform } from '../../services/platform.js';
import { createSerialTask } from '../../utils/serialTask.js';
import { isOffline, useIsOffline } from '../connectivity.js';
import { usePreferences } from '../preferences.js';

// Maps a file name to its local URI, or to null if its download failed.
const useLocalUris = create(() => ({}));
const attemptedFileNames = new Set();
// Has one `{ imageUrl }` for each card on screen, since two cards can show the same image.
const drawnImages = new Set();
let getRetainedUrls;

const getFileName = (imageUrl) => `${parseMediaId(imageUrl)}.webp`;
const getLocalUri = (imageUrl) => useLocalUris.getState()[getFileName(imageUrl)];
const selectRendition = (preferences) => (preferences.isDataSaverOn ? 'small' : 'card');

/** Returns the URLs in download order. */
function listRequiredUrls() {
  return [...[...drawnImages].map((image) => image.imageUrl), ...getRetainedUrls()];
}

function findNextUrl() {
  return listRequiredUrls().find(
    (imageUrl) => !getLocalUri(imageUrl) && !attemptedFileNames.has(getFileName(imageUrl)),
  );
}

async function downloadImage(imageUrl) {
  const fileName = getFileName(imageUrl);
  const url = getRenditionUrl(imageUrl, selectRendition(usePreferences.getState()));
  attemptedFileNames.add(fileName);
  const localUri = await platform.imageCache.download(url, fileName).catch(() => null);
  useLocalUris.setState({ [fileName]: localUri });
}

async function removeUnusedImages() {
  const requiredFileNames = new Set(listRequiredUrls().map(getFileName));
  const entries = Object.entries(useLocalUris.getState());
  const isRequired = ([fileName]) => requiredFileNames.has(fileName);
  useLocalUris.setState(Object.fromEntries(entries.filter(isRequired)), true);
  for (const [fileName, localUri] of entries.filter((entry) => !isRequired(entry))) {
    attemptedFileNames.delete(fileName);
    if (localUri) await platform.imageCache.remove(fileName).catch(console.warn);
  }
}

/** Downloads one image at a time, so that a slow link gives the next card all of its bandwidth. */
export const syncOfflineImages = createSerialTask(async () => {
  await removeUnusedImages();
  for (let imageUrl = findNextUrl(); imageUrl && !isOffline(); imageUrl = findNextUrl()) {
    await downloadImage(imageUrl);
  }
});

export function retryFailedImages() {
  attemptedFileNames.clear();
  syncOfflineImages();
}

/** Runs at launch. `getImageUrls()` returns the images to keep on the device. */
export async function loadOfflineImages(getImageUrls) {
  getRetainedUrls = getImageUrls;
  useLocalUris.setState(await platform.imageCache.list().catch(() => ({})));
}

/** Returns the URI to display for `imageUrl`: the local copy, or the rendition to download. */
export function useImageUri(imageUrl, fixedRendition) {
  const rendition = usePreferences((preferences) => fixedRendition ?? selectRendition(preferences));
  const isCurrentlyOffline = useIsOffline();
  // Memoized so that a download which finishes later does not reload a visible image.
  const initialUri = useMemo(
    () => imageUrl && (getLocalUri(imageUrl) ?? getRenditionUrl(imageUrl, rendition)),
    [imageUrl, rendition],
  );
  if (!imageUrl || !isCurrentlyOffline) return initialUri;
  return getLocalUri(imageUrl) ?? initialUri;
}

/**
 * Returns the local copy of a card's image, or null while it downloads. A phone's image view has a
 * cache of its own, so giving it the remote URL would download the image twice.
 */
export function useCardImageUri(imageUrl) {
  const fallbackUri = useImageUri(imageUrl);
  const localUri = useLocalUris((localUris) => imageUrl && localUris[getFileName(imageUrl)]);

  useEffect(() => {
    if (!imageUrl) return undefined;
    const image = { imageUrl };
    drawnImages.add(image);
    if (!getLocalUri(imageUrl)) syncOfflineImages();
    return () => drawnImages.delete(image);
  }, [imageUrl]);

  if (imageUrl && localUri === undefined) return null;
  return localUri ?? fallbackUri;
}
