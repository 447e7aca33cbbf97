import { WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import { recordAudit } from '../audit.js';
import { fromDateColumn, toDateColumn } from '../dateColumns.js';
import { NotFoundError } from '../errors.js';
import { runInTransaction } from '../transaction.js';

export async function listDayOffRules({ db }) {
  const rules = await db.dayOffRule.findMany({ orderBy: { startsOn: 'asc' } });
  return rules.map(({ startsOn, weekdays }) => ({ startsOn: fromDateColumn(startsOn), weekdays }));
}

export function setDayOffRule(services, { actor, startsOn, weekdays }) {
  const where = { startsOn: toDateColumn(startsOn) };
  const update = { weekdays: [...new Set(weekdays)].sort() };
  const weekdayNames = update.weekdays.map((weekday) => WEEKDAY_NAMES.en[weekday]).join(', ');
  return runInTransaction(services, async (transaction) => {
    await transaction.db.dayOffRule.upsert({ where, create: { ...where, ...update }, update });
    await recordAudit(transaction, {
      actor,
      action: 'days_off.set',
      label: `${weekdayNames} from ${startsOn}`,
    });
  });
}

export function deleteDayOffRule(services, { actor, startsOn }) {
  return runInTransaction(services, async (transaction) => {
    const { count } = await transaction.db.dayOffRule.deleteMany({
      where: { startsOn: toDateColumn(startsOn) },
    });
    if (count === 0) throw new NotFoundError('Rule');
    await recordAudit(transaction, { actor, action: 'days_off.delete', label: `From ${startsOn}` });
  });
}
