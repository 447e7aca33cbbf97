// Image limits and the URL layout of renditions: /media/{id}/{file name}.

export const MAX_IMAGE_EDGE = 1600;
export const MAX_MEMBER_IMAGE_BYTES = 1024 * 1024;
export const MAX_EDITOR_IMAGE_BYTES = 25 * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 65;

export const RENDITION_FILE_NAMES = { full: 'full.jpg', card: 'card.webp', small: 'small.webp' };

const IMAGE_URL_PATTERN = /\/media\/([\w-]+)\/full\.jpg(\?|$)/;

export function buildImageUrl(publicUrl, mediaId) {
  return `${publicUrl}/media/${mediaId}/${RENDITION_FILE_NAMES.full}`;
}

/** Returns the media id of an `imageUrl` issued by the server, or null for any other URL. */
export function parseMediaId(imageUrl) {
  return IMAGE_URL_PATTERN.exec(imageUrl)?.[1] ?? null;
}

/** Returns the URL of a rendition. A local file URI has none and is returned unchanged. */
export function getRenditionUrl(imageUrl, rendition) {
  return imageUrl.replace(IMAGE_URL_PATTERN, `/media/$1/${RENDITION_FILE_NAMES[rendition]}$2`);
}
