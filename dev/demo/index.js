import { seedAccounts } from './accounts.js';
import { seedActivity } from './activity.js';
import { seedCommunity } from './community.js';
import { seedHoroscopes } from './horoscopes.js';
import { seedMatches } from './matches.js';
import { seedMemes } from './memes.js';
import { seedPolls } from './polls.js';
import { seedRates } from './rates.js';
import { seedReactions } from './reactions.js';
import { seedSources } from './sources.js';
import { seedStories } from './stories.js';

/** Tops demo content up to today. It never duplicates it or overwrites what someone changed. */
export async function seedDemoContent(services, sourceServer) {
  await seedAccounts(services);
  await seedStories(services);
  await seedReactions(services);
  await seedCommunity(services);
  await seedRates(services);
  await seedHoroscopes(services);
  await seedPolls(services);
  await seedMemes(services);
  await seedMatches(services);
  await seedActivity(services);
  await seedSources(services, sourceServer);
}
