import { TEST_LOGINS } from './testLogins.js';

export async function seedAccounts({ db, clock }) {
  const data = TEST_LOGINS.map((login) => ({ ...login, createdAt: clock.now() }));
  await db.user.createMany({ data, skipDuplicates: true });
}
