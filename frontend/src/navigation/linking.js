// Deep links. A path opens its screen from sarsarti:// and from the server's own https links.
import { platform } from '../services/platform.js';
import { STACK_ROUTES } from './routes.js';

export function buildLinkingOptions() {
  const linkedRoutes = STACK_ROUTES.filter((route) => route.path);
  return {
    prefixes: ['sarsarti://', platform.serverUrl],
    config: {
      // Puts the tabs under a screen opened from a cold start, so Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: { screens: { Home: '', Discover: 'discover', Create: 'create', Profile: 'profile' } },
        ...Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path])),
      },
    },
  };
}
