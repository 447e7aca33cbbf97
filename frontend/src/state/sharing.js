import { platform } from '../services/platform.js';
import { showErrorToast } from './toasts.js';

export const getStoryLink = (storyId) => `${platform.serverUrl}/s/${storyId}`;

/** Hands an image of `view` and `message` to the system share sheet. */
export async function shareView(view, message) {
  const imageUri = await platform.share.captureView(view);
  await platform.share.openSheet({ imageUri, message });
}

/** Downloads an image and hands it to the system share sheet. A failure is shown as a toast. */
export async function shareRemoteImage({ imageUrl, message }) {
  try {
    const imageUri = await platform.share.downloadImage(imageUrl);
    await platform.share.openSheet({ imageUri, message });
  } catch {
    showErrorToast({ code: 'network' });
  }
}
