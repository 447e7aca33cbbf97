import { Prisma } from '@prisma/client';
import { fromNepalTime, getDayEnd } from '@sarsarti/rules/nepalTime.js';
import { findPage } from './pagination.js';

const ACCOUNT_FIELDS = { id: true, displayName: true, address: true };

function serializeEntry({ id, actor, action, targetId, label, createdAt }) {
  return { id, actor, action, targetId, label, createdAt };
}

// The log outlives an account, so it stores no address: a staff change is named as it is read.
async function addStaffAddresses({ db }, entries) {
  const isStaffChange = (entry) => entry.action.startsWith('staff.');
  const users = await db.user.findMany({
    where: { id: { in: entries.filter(isStaffChange).map((entry) => entry.targetId) } },
    select: ACCOUNT_FIELDS,
  });
  return entries.map((entry) => {
    if (!isStaffChange(entry)) return entry;
    const address = users.find((user) => user.id === entry.targetId)?.address;
    return { ...entry, label: `${address ?? 'Deleted account'}, now ${entry.label}` };
  });
}

/** Takes a parsed auditQuerySchema. */
export async function listAuditEntries(services, { actorId, action, from, to, cursor }) {
  const page = await findPage(services.db.auditEntry, {
    where: {
      ...(actorId && { actorId }),
      ...(action && { action }),
      createdAt: { ...(from && { gte: fromNepalTime(from) }), ...(to && { lt: getDayEnd(to) }) },
    },
    include: { actor: { select: ACCOUNT_FIELDS } },
    timestampField: 'createdAt',
    cursor,
    serialize: serializeEntry,
  });
  return { ...page, items: await addStaffAddresses(services, page.items) };
}

/** A loose index scan: one lookup per distinct value, where DISTINCT would read every entry. */
async function listDistinctValues({ db }, column) {
  const rows = await db.$queryRaw`
    WITH RECURSIVE found AS (
      SELECT min(${column}) AS value FROM "AuditEntry"
      UNION ALL
      SELECT (SELECT min(${column}) FROM "AuditEntry" WHERE ${column} > found.value)
      FROM found WHERE found.value IS NOT NULL
    )
    SELECT value FROM found WHERE value IS NOT NULL`;
  return rows.map((row) => row.value);
}

export async function getAuditFilterOptions(services) {
  const actors = await services.db.user.findMany({
    where: { id: { in: await listDistinctValues(services, Prisma.sql`"actorId"`) } },
    select: ACCOUNT_FIELDS,
    orderBy: { address: 'asc' },
  });
  return { actors, actions: await listDistinctValues(services, Prisma.sql`action`) };
}
