// Creates, corrects and deletes polls for the newsroom.
import { recordAudit } from '../audit.js';
import { isUniqueViolation } from '../databaseErrors.js';
import { toDateColumn } from '../dateColumns.js';
import { FieldConflictError } from '../errors.js';
import { runInTransaction } from '../transaction.js';
import { getPoll } from './polls.js';

function rejectDuplicateDate(error) {
  if (!isUniqueViolation(error)) throw error;
  throw new FieldConflictError('poll_exists', 'date', 'This date already has a poll.');
}

function assertOnlyWordingChanges(poll, { date, options }) {
  if (date !== poll.date) {
    throw new FieldConflictError(
      'poll_has_votes',
      'date',
      'Readers have voted, so the date is fixed.',
    );
  }
  if (options.length !== poll.options.length) {
    const message = 'Readers have voted, so options cannot be added or removed.';
    throw new FieldConflictError('poll_has_votes', 'options', message);
  }
  // Votes belong to a position, so moving a label would give it another option's votes.
  const hasMoved = ({ label }, position) => options.includes(label) && options[position] !== label;
  if (poll.options.some(hasMoved)) {
    const message = 'Readers have voted, so the options must stay in the same order.';
    throw new FieldConflictError('poll_has_votes', 'options', message);
  }
}

/** Returns the poll, and blocks its votes until the transaction ends. */
async function lockPoll(transaction, id) {
  await transaction.db.$executeRaw`SELECT FROM "Poll" WHERE id = ${id} FOR UPDATE`;
  return getPoll(transaction, { id });
}

async function saveOptions({ db }, pollId, labels) {
  await db.pollOption.deleteMany({ where: { pollId, position: { gte: labels.length } } });
  for (const [position, label] of labels.entries()) {
    await db.pollOption.upsert({
      where: { pollId_position: { pollId, position } },
      create: { pollId, position, label },
      update: { label },
    });
  }
}

export function createPoll(services, { actor, date, question, options }) {
  return runInTransaction(services, async (transaction) => {
    const { id } = await transaction.db.poll
      .create({ data: { date: toDateColumn(date), question } })
      .catch(rejectDuplicateDate);
    await saveOptions(transaction, id, options);
    await recordAudit(transaction, { actor, action: 'poll.create', targetId: id, label: question });
    return getPoll(transaction, { id });
  });
}

export function updatePoll(services, { actor, id, date, question, options }) {
  return runInTransaction(services, async (transaction) => {
    const poll = await lockPoll(transaction, id);
    if (poll.totalVotes > 0) assertOnlyWordingChanges(poll, { date, options });
    await transaction.db.poll
      .update({ where: { id }, data: { date: toDateColumn(date), question } })
      .catch(rejectDuplicateDate);
    await saveOptions(transaction, id, options);
    await recordAudit(transaction, { actor, action: 'poll.update', targetId: id, label: question });
    return getPoll(transaction, { id });
  });
}

export function deletePoll(services, { actor, id }) {
  return runInTransaction(services, async (transaction) => {
    const { question } = await lockPoll(transaction, id);
    await transaction.db.poll.delete({ where: { id } });
    await recordAudit(transaction, { actor, action: 'poll.delete', targetId: id, label: question });
  });
}
