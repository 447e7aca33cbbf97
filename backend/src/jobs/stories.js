import { publishScheduledStories } from '../lib/stories/publication.js';

export const storyJobs = [
  { name: 'publishScheduledStories', schedule: '* * * * *', run: publishScheduledStories },
];
