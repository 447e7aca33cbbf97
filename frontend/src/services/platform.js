/**
 * The services that the entry point passed to `createApp`. The module of the same name in
 * services/native/ is each one's phone implementation and shows its interface.
 *
 * Required: serverUrl, device, haptics, imageCache, network, photos, secureStore, share, storage,
 * and the components Pager and WebView.
 *
 * Optional: adSlot (see adSlot.js), push (see pushService.js), createSocket (see liveSocket.js),
 * and httpAdapter, an axios adapter that replaces the network.
 */
export const platform = {};

export function installPlatform(services) {
  Object.assign(platform, services);
}
