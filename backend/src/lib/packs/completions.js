// The dates on which a member, or a guest's device, finished the pack.
import {
  computeStreak,
  isCompletionOnTime,
  MAX_COMPLETION_DELAY_HOURS,
} from '@sarsarti/rules/streak.js';
import { getToday } from '../currentDate.js';
import { fromDateColumn, toDateColumn } from '../dateColumns.js';
import { NotFoundError, ValidationError } from '../errors.js';

function getOwnerColumns({ viewer, deviceId }) {
  if (viewer) return { userId: viewer.id };
  if (!deviceId) throw new ValidationError({ 'X-Device-Id': 'A guest must send this header.' });
  return { deviceId };
}

export async function getStreak({ db, clock }, caller) {
  const completions = await db.packCompletion.findMany({
    where: getOwnerColumns(caller),
    select: { date: true },
    orderBy: { date: 'asc' },
  });
  const completedDates = completions.map(({ date }) => fromDateColumn(date));
  return { ...computeStreak(completedDates, getToday(clock)), completedDates };
}

/** Records a completion and returns the streak. Repeating a completion changes nothing. */
export async function completePack(services, { date, completedAt, ...caller }) {
  const { db, clock } = services;
  if (!isCompletionOnTime({ date, completedAt }, clock.now())) {
    throw new ValidationError({
      date: `A pack counts from its own date until ${MAX_COMPLETION_DELAY_HOURS} hours after it was finished.`,
    });
  }
  const pack = await db.pack.findUnique({ where: { date: toDateColumn(date) } });
  if (!pack) throw new NotFoundError('Pack');

  await db.packCompletion.createMany({
    data: { ...getOwnerColumns(caller), date: pack.date },
    skipDuplicates: true,
  });
  return getStreak(services, caller);
}
