// Mirrors the card images of retained stories into the device's image cache.
import { useMemo } from 'react';
import { getRenditionUrl, parseMediaId } from '@sarsarti/rules/images.js';
import { platform } from '../../services/platform.js';
import { isOffline, useIsOffline } from '../connectivity.js';
import { usePreferences } from '../preferences.js';

// Batches the changes of one response, and lets the visible card's image load first.
const SYNC_DELAY_MS = 500;

let localUris = {};
let syncTimer = null;
let lastSync = Promise.resolve();

const getFileName = (imageUrl) => `${parseMediaId(imageUrl)}.webp`;
const selectRendition = (preferences) => (preferences.isDataSaverOn ? 'small' : 'card');

export async function loadOfflineImages() {
  localUris = await platform.imageCache.list().catch(() => ({}));
}

async function mirrorImages(imageUrls) {
  const urlsByFileName = new Map(imageUrls.map((imageUrl) => [getFileName(imageUrl), imageUrl]));
  for (const fileName of Object.keys(localUris)) {
    if (urlsByFileName.has(fileName)) continue;
    delete localUris[fileName];
    await platform.imageCache.remove(fileName).catch(console.warn);
  }
  for (const [fileName, imageUrl] of urlsByFileName) {
    if (localUris[fileName] || isOffline()) continue;
    const url = getRenditionUrl(imageUrl, selectRendition(usePreferences.getState()));
    try {
      localUris[fileName] = await platform.imageCache.download(url, fileName);
    } catch {
      // The next sync retries this image.
    }
  }
}

/** Schedules a sync of the image cache with `getImageUrls()`. Syncs never overlap. */
export function syncOfflineImages(getImageUrls) {
  clearTimeout(syncTimer);
  syncTimer = setTimeout(() => {
    lastSync = lastSync.then(() => mirrorImages(getImageUrls()));
  }, SYNC_DELAY_MS);
}

/** Returns the URI to display for `imageUrl`: the local copy, or the rendition to download. */
export function useImageUri(imageUrl, fixedRendition) {
  const rendition = usePreferences((preferences) => fixedRendition ?? selectRendition(preferences));
  const isCurrentlyOffline = useIsOffline();
  // Memoized so that a download which finishes later does not reload a visible image.
  const initialUri = useMemo(
    () => imageUrl && (localUris[getFileName(imageUrl)] ?? getRenditionUrl(imageUrl, rendition)),
    [imageUrl, rendition],
  );
  if (!imageUrl || !isCurrentlyOffline) return initialUri;
  return localUris[getFileName(imageUrl)] ?? initialUri;
}
