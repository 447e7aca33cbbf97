// The entry point of `npm run staff -- add EMAIL ROLE`.
import { STAFF_ROLES } from '@sarsarti/rules/roles.js';
import { isPhoneNumber, normalizeAddress } from '@sarsarti/rules/schemas/account.js';
import { systemClock } from './adapters/clock.js';
import { connectDatabase } from './adapters/database.js';
import { createLogger } from './adapters/logger.js';
import { exitWithError, loadDatabaseUrl } from './environment.js';
import { ApiError } from './lib/errors.js';
import { assignRole } from './lib/staff.js';

const [command, email = '', roleName = ''] = process.argv.slice(2);
const address = normalizeAddress(email);
const role = roleName.toLowerCase();

if (command !== 'add' || !STAFF_ROLES.includes(role)) {
  exitWithError(`Usage: npm run staff -- add EMAIL ${STAFF_ROLES.join('|')}`);
}
if (!address || isPhoneNumber(address)) exitWithError(`EMAIL "${email}" is not an e-mail address.`);

const database = connectDatabase({ databaseUrl: loadDatabaseUrl() }, createLogger());
try {
  await assignRole({ db: database.db, clock: systemClock }, { address, role, actor: null });
  console.log(`${address} can now sign in to the newsroom as ${role}.`);
} catch (error) {
  if (error instanceof ApiError) exitWithError(error.message);
  throw error;
} finally {
  await database.close();
}
