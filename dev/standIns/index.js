import { createInMemoryApi } from './api/adapter.js';
import { createLocalPushService } from './localPushService.js';
import { createPlaceholderAdSlot } from './placeholderAdSlot.jsx';
import { createSocketStandIn } from './socket.js';

// Keyed by the name of the service that each one provides to the app.
const STAND_IN_FACTORIES = {
  adSlot: createPlaceholderAdSlot,
  createSocket: createSocketStandIn,
  httpAdapter: createInMemoryApi,
  push: createLocalPushService,
};

export function createStandIns(serviceNames) {
  return Object.fromEntries(serviceNames.map((name) => [name, STAND_IN_FACTORIES[name]()]));
}
