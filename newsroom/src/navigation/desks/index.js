// The newsroom's screens in menu order: { path, Screen, permission, label?, icon? }. One without
// a label is not in the menu.
import { adminDesks } from './admin.js';
import { calendarDesks } from './calendar.js';
import { communityDesks } from './community.js';
import { contentDesks } from './content.js';
import { matchDesks } from './match.js';
import { packDesks } from './pack.js';
import { rateDesks } from './rate.js';
import { sourceDesks } from './source.js';
import { storyDesks } from './story.js';
import { todayDesks } from './today.js';

export const DESKS = [
  ...todayDesks,
  ...storyDesks,
  ...packDesks,
  ...communityDesks,
  ...matchDesks,
  ...contentDesks,
  ...rateDesks,
  ...calendarDesks,
  ...sourceDesks,
  ...adminDesks,
];
