// Invented totals for the newsroom's chart of the week. Its votes come from the demo polls.
import { addDays, getWeekday, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { toDateColumn } from '../../backend/src/lib/dateColumns.js';

// Indexed by weekday, from Sunday.
const COUNTS_BY_KIND = {
  reactions: [1420, 1180, 1260, 1610, 1340, 1530, 1890],
  packCompletions: [310, 365, 380, 372, 395, 340, 290],
};

export async function seedActivity({ db, clock }) {
  const today = toNepalDate(clock.now());
  const dates = Array.from({ length: 7 }, (_, index) => addDays(today, -index));
  const data = Object.entries(COUNTS_BY_KIND).flatMap(([kind, counts]) =>
    dates.map((date) => ({
      date: toDateColumn(date),
      kind,
      backendPid: 0,
      count: counts[getWeekday(date)],
    })),
  );
  await db.activityCount.createMany({ data, skipDuplicates: true });
}
