import { recordAudit } from '../audit.js';
import { isMissingRecord, isUniqueViolation } from '../databaseErrors.js';
import { FieldConflictError, NotFoundError } from '../errors.js';
import { runInTransaction } from '../transaction.js';
import { assertBsDateExists } from './corrections.js';
import { EVENT_FIELDS } from './years.js';

const DUPLICATE_MESSAGE = 'This day already has an event with this name.';

/** Uses an event's only name for both languages. */
export function fillMissingName({ nameEn, nameNe, ...fields }) {
  return { ...fields, nameEn: nameEn ?? nameNe, nameNe: nameNe ?? nameEn };
}

/** Runs `write(calendarEventModel)` with its audit entry, and returns the written event. */
async function writeEvent(services, { actor, action }, write) {
  try {
    return await runInTransaction(services, async (transaction) => {
      const event = await write(transaction.db.calendarEvent);
      const label = `${event.nameEn}, ${event.bsDate}`;
      await recordAudit(transaction, { actor, action, targetId: event.id, label });
      return event;
    });
  } catch (error) {
    if (isMissingRecord(error)) throw new NotFoundError('Event');
    if (!isUniqueViolation(error)) throw error;
    throw new FieldConflictError('duplicate_event', 'nameEn', DUPLICATE_MESSAGE);
  }
}

export async function createEvent(services, { actor, fields }) {
  await assertBsDateExists(services, fields);
  return writeEvent(services, { actor, action: 'event.create' }, (model) =>
    model.create({ data: fillMissingName(fields), select: EVENT_FIELDS }),
  );
}

export async function updateEvent(services, { actor, id, fields }) {
  await assertBsDateExists(services, fields);
  return writeEvent(services, { actor, action: 'event.update' }, (model) =>
    model.update({ where: { id }, data: fillMissingName(fields), select: EVENT_FIELDS }),
  );
}

export function deleteEvent(services, { actor, id }) {
  return writeEvent(services, { actor, action: 'event.delete' }, (model) =>
    model.delete({ where: { id } }),
  );
}
