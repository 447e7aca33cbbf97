// One module per area, each exporting { en, ne }. A key is used as t('area.key').
import auth from './areas/auth.js';
import calendar from './areas/calendar.js';
import common from './areas/common.js';
import community from './areas/community.js';
import discover from './areas/discover.js';
import home from './areas/home.js';
import horoscope from './areas/horoscope.js';
import legal from './areas/legal.js';
import matches from './areas/matches.js';
import memes from './areas/memes.js';
import notifications from './areas/notifications.js';
import pack from './areas/pack.js';
import polls from './areas/polls.js';
import profile from './areas/profile.js';
import rates from './areas/rates.js';
import saved from './areas/saved.js';
import search from './areas/search.js';
import share from './areas/share.js';

export const TRANSLATIONS_BY_AREA = {
  auth,
  calendar,
  common,
  community,
  discover,
  home,
  horoscope,
  legal,
  matches,
  memes,
  notifications,
  pack,
  polls,
  profile,
  rates,
  saved,
  search,
  share,
};
