import { ERASE_ACCOUNT_JOB, eraseAccount } from '../lib/accounts/deletion.js';

export const accountJobs = [{ name: ERASE_ACCOUNT_JOB, run: eraseAccount }];
