import { DEFAULT_POLL_INTERVAL_MINUTES } from '@sarsarti/rules/schemas/source.js';
import { pollSourceIfDue } from '../../backend/src/lib/sources/polling.js';

const DEMO_SOURCES = [
  { id: 'demo-feed', kind: 'feed', name: 'Demo Newswire', path: '/feed.xml' },
  { id: 'demo-forex', kind: 'rates', name: 'Demo forex rates', path: '/rates/forex' },
  { id: 'demo-metal', kind: 'rates', name: 'Demo gold and silver prices', path: '/rates/metal' },
  { id: 'demo-fuel', kind: 'rates', name: 'Demo fuel prices', path: '/rates/fuel' },
];

/** Whether an admin removed the source or gave it an address of their own. */
async function isChangedByAdmin({ db }, { id, path }) {
  const source = await db.source.findUnique({ where: { id } });
  if (source) return source.url.replace(/:\d+\//, '/') !== `http://127.0.0.1${path}`;
  return (await db.auditEntry.count({ where: { action: 'source.delete', targetId: id } })) > 0;
}

/** Points the demo sources at the stand-in server, whose port differs on each start, and polls them. */
export async function seedSources(services, { origin }) {
  const now = services.clock.now();
  for (const { path, ...columns } of DEMO_SOURCES) {
    const { id } = columns;
    if (await isChangedByAdmin(services, { id, path })) continue;

    const update = { url: `${origin}${path}`, nextPollAt: now };
    await services.db.source.upsert({
      where: { id },
      update,
      create: {
        ...columns,
        ...update,
        intervalMinutes: DEFAULT_POLL_INTERVAL_MINUTES,
        createdAt: now,
      },
    });
    await pollSourceIfDue(services, { sourceId: id });
  }
}
