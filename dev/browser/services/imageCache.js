const openCache = () => caches.open('offline-images');
const toObjectUrl = async (response) => URL.createObjectURL(await response.blob());

export const imageCache = {
  async list() {
    const cache = await openCache();
    const readEntry = async (request) => [
      request.url.split('/').at(-1),
      await toObjectUrl(await cache.match(request)),
    ];
    return Object.fromEntries(await Promise.all((await cache.keys()).map(readEntry)));
  },
  async download(url, fileName) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download of ${url} returned status ${response.status}.`);
    await (await openCache()).put(`/${fileName}`, response.clone());
    return toObjectUrl(response);
  },
  remove: async (fileName) => (await openCache()).delete(`/${fileName}`),
};
