// Every route of the API. middleware/router.js describes the shape of a route definition.
import { authRoutes } from './auth.js';
import { healthRoutes } from './health.js';
import { mediaRoutes } from './media.js';
import { createOpenApiRoute } from './openApi.js';
import { storyRoutes } from './stories.js';

const resourceRoutes = [
  // Express matches in order, so the most requested routes come first.
  ...storyRoutes,
  ...mediaRoutes,
  ...healthRoutes,
  ...authRoutes,
];

export const routes = [...resourceRoutes, createOpenApiRoute(resourceRoutes)];
