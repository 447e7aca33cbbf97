// Editors' replacements for the computed compatibility of a pair of signs.
import { getCompatibility, getNote, sortSignPair } from '@sarsarti/rules/compatibility.js';
import { SIGN_DETAILS } from '@sarsarti/rules/signs.js';
import { recordAudit } from '../audit.js';
import { runInTransaction } from '../transaction.js';

const formatPair = ({ signA, signB }) => `${SIGN_DETAILS[signA].en} and ${SIGN_DETAILS[signB].en}`;

export function listOverrides({ db }) {
  return db.compatibility.findMany({
    select: { signA: true, signB: true, score: true, noteEn: true, noteNe: true },
    orderBy: [{ signA: 'asc' }, { signB: 'asc' }],
  });
}

export async function getPairCompatibility(services, { language, ...pair }) {
  const compatibility = getCompatibility(pair, await listOverrides(services));
  return { ...pair, score: compatibility.score, note: getNote(compatibility, language) };
}

export function setOverride(services, { actor, pair, fields }) {
  const key = sortSignPair(pair);
  return runInTransaction(services, async (transaction) => {
    await transaction.db.compatibility.upsert({
      where: { signA_signB: key },
      create: { ...key, ...fields },
      update: fields,
    });
    await recordAudit(transaction, { actor, action: 'compatibility.set', label: formatPair(key) });
  });
}

export function deleteOverride(services, { actor, pair }) {
  const key = sortSignPair(pair);
  return runInTransaction(services, async (transaction) => {
    await transaction.db.compatibility.deleteMany({ where: key });
    await recordAudit(transaction, {
      actor,
      action: 'compatibility.reset',
      label: formatPair(key),
    });
  });
}
