const openCache = () => caches.open('draft-photos');
const readBlob = async (uri) => (await fetch(uri)).blob();

export const photos = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/jpeg,image/png';
      input.addEventListener('change', () => resolve(URL.createObjectURL(input.files[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
  async resize(uri, { maxEdge, quality }) {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const scaleEdge = (length) => Math.max(1, Math.round(length * scale));
    const canvas = new OffscreenCanvas(scaleEdge(bitmap.width), scaleEdge(bitmap.height));
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    return { uri: URL.createObjectURL(blob), size: blob.size };
  },
  save: async (photo, fileName) =>
    (await openCache()).put(`/${fileName}`, new Response(await readBlob(photo.uri))),
  async findUri(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  remove: async (fileName) => (await openCache()).delete(`/${fileName}`),
  createFormPart: async (uri) =>
    new File([await readBlob(uri)], 'photo.jpg', { type: 'image/jpeg' }),
};
