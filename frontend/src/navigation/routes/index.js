// The screens of the root stack: { name, component, path?, options? }. `path` is the deep link.
import { accountRoutes } from './account.js';
import { calendarRoutes } from './calendar.js';
import { communityRoutes } from './community.js';
import { contentRoutes } from './content.js';
import { habitRoutes } from './habit.js';
import { matchRoutes } from './match.js';
import { notificationRoutes } from './notification.js';
import { rateRoutes } from './rate.js';
import { storyRoutes } from './story.js';

export const STACK_ROUTES = [
  ...storyRoutes,
  ...habitRoutes,
  ...accountRoutes,
  ...communityRoutes,
  ...rateRoutes,
  ...calendarRoutes,
  ...contentRoutes,
  ...matchRoutes,
  ...notificationRoutes,
];
