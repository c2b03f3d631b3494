import { randomBytes } from 'node:crypto';
import type { Config } from '../config';
import { migrate, openDatabase } from '../db';
import { createLog } from '../log';
import { findUser, hashPassword, replacePassword } from '../modules/auth';
import { StartupError } from '../startupError';
import { demandData } from './existingData';

/** The password is made here rather than typed, so that it stays out of the shell's history. */
export async function resetPassword(config: Config, typedEmail: string): Promise<void> {
  demandData(config);
  const { db } = await openDatabase(config, createLog(config.logLevel));
  try {
    await migrate(db);
    const user = await findUser({ db }, typedEmail.trim().toLowerCase());
    if (!user) throw new StartupError(`No user has the address ${typedEmail}.`);

    const password = randomBytes(10).toString('hex');
    const passwordHash = await hashPassword(password);
    await db.transaction().execute((tx) => replacePassword(tx, user.id, passwordHash));
    console.log(`The new password of ${user.email} is ${password}`);
    console.log('They are signed out everywhere, and can choose another in Settings.');
  } finally {
    await db.destroy();
  }
}
