const objectUrls = {};

const openCache = () => caches.open('offline-images');

async function createObjectUrl(fileName, response) {
  objectUrls[fileName] = URL.createObjectURL(await response.blob());
  return objectUrls[fileName];
}

export const imageCache = {
  async list() {
    const cache = await openCache();
    // Both lists are in insertion order.
    const [requests, responses] = await Promise.all([cache.keys(), cache.matchAll()]);
    await Promise.all(
      requests.map(({ url }, index) => createObjectUrl(url.split('/').at(-1), responses[index])),
    );
    return { ...objectUrls };
  },
  async download(url, fileName) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`Download of ${url} returned status ${response.status}.`);
    await (await openCache()).put(`/${fileName}`, response.clone());
    return createObjectUrl(fileName, response);
  },
  async remove(fileName) {
    URL.revokeObjectURL(objectUrls[fileName]);
    delete objectUrls[fileName];
    await (await openCache()).delete(`/${fileName}`);
  },
};
