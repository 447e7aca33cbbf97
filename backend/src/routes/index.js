// Every route of the API. middleware/router.js describes the shape of a route definition.
import { accountRoutes } from './account.js';
import { authRoutes } from './auth.js';
import { blockRoutes } from './blocks.js';
import { bookmarkRoutes } from './bookmarks.js';
import { calendarRoutes } from './calendar.js';
import { configRoutes } from './config.js';
import { deskAuditRoutes } from './desk/audit.js';
import { deskCalendarRoutes } from './desk/calendar.js';
import { deskHoroscopeRoutes } from './desk/horoscopes.js';
import { deskMatchRoutes } from './desk/matches.js';
import { deskMemberRoutes } from './desk/members.js';
import { deskMemeRoutes } from './desk/memes.js';
import { deskPackRoutes } from './desk/packs.js';
import { deskPollRoutes } from './desk/polls.js';
import { deskPostRoutes } from './desk/posts.js';
import { deskRateRoutes } from './desk/rates.js';
import { deskSourceRoutes } from './desk/sources.js';
import { deskStaffRoutes } from './desk/staff.js';
import { deskStoryRoutes } from './desk/stories.js';
import { deskTodayRoutes } from './desk/today.js';
import { deskWireRoutes } from './desk/wire.js';
import { healthRoutes } from './health.js';
import { horoscopeRoutes } from './horoscope.js';
import { matchRoutes } from './matches.js';
import { mediaRoutes } from './media.js';
import { memeRoutes } from './memes.js';
import { notificationRoutes } from './notifications.js';
import { createOpenApiRoute } from './openApi.js';
import { packRoutes } from './packs.js';
import { appLinkRoutes } from './pages/appLinks.js';
import { legalPageRoutes } from './pages/legal.js';
import { storyPageRoutes } from './pages/story.js';
import { pollRoutes } from './polls.js';
import { postRoutes } from './posts.js';
import { rateRoutes } from './rates.js';
import { reportRoutes } from './reports.js';
import { searchRoutes } from './search.js';
import { storyRoutes } from './stories.js';

// Express matches in order, so the most requested routes come first.
const resourceRoutes = [
  ...storyRoutes,
  ...mediaRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...configRoutes,
  ...bookmarkRoutes,
  ...packRoutes,
  ...searchRoutes,
  ...pollRoutes,
  ...memeRoutes,
  ...rateRoutes,
  ...calendarRoutes,
  ...horoscopeRoutes,
  ...matchRoutes,
  ...notificationRoutes,
  ...postRoutes,
  ...reportRoutes,
  ...blockRoutes,
  ...deskStoryRoutes,
  ...deskWireRoutes,
  ...deskSourceRoutes,
  ...deskPackRoutes,
  ...deskPollRoutes,
  ...deskMemeRoutes,
  ...deskRateRoutes,
  ...deskCalendarRoutes,
  ...deskHoroscopeRoutes,
  ...deskMatchRoutes,
  ...deskPostRoutes,
  ...deskMemberRoutes,
  ...deskTodayRoutes,
  ...deskStaffRoutes,
  ...deskAuditRoutes,
  ...storyPageRoutes,
  ...legalPageRoutes,
  ...appLinkRoutes,
];

export const routes = [...resourceRoutes, createOpenApiRoute(resourceRoutes)];
