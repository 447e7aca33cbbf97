// The words and phrases that hold a post for review.
import { recordAudit } from '../audit.js';
import { ValidationError } from '../errors.js';
import { runInTransaction } from '../transaction.js';

const MAX_LISTED_WORDS = 2000;

export function listWords({ db }) {
  return db.listedWord.findMany({ orderBy: { text: 'asc' } });
}

export function addWord(services, { actor, text }) {
  return runInTransaction(services, async (transaction) => {
    const { listedWord } = transaction.db;
    if ((await listedWord.count()) >= MAX_LISTED_WORDS) {
      throw new ValidationError({ text: `The list holds at most ${MAX_LISTED_WORDS} entries.` });
    }
    const [word] = await listedWord.createManyAndReturn({
      data: { text: text.toLowerCase().replace(/\s+/g, ' ') },
      skipDuplicates: true,
    });
    if (!word) throw new ValidationError({ text: 'This is already on the list.' });
    await recordAudit(transaction, {
      actor,
      action: 'word.add',
      targetId: word.id,
      label: word.text,
    });
    return word;
  });
}

export function removeWord(services, { actor, id }) {
  return runInTransaction(services, async (transaction) => {
    const [word] = await transaction.db.$queryRaw`
      DELETE FROM "ListedWord" WHERE id = ${id} RETURNING text`;
    if (!word) return;
    await recordAudit(transaction, {
      actor,
      action: 'word.remove',
      targetId: id,
      label: word.text,
    });
  });
}
