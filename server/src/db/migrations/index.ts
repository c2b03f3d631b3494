import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as machinery from './002-machinery';
import * as inbox from './003-inbox';
import * as channels from './004-channels';
import * as ai from './005-ai';
import * as commerce from './006-commerce';
import * as leads from './007-leads';

/** Run in the order of their names. A released migration is never edited: add the next one. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-machinery': machinery,
  '003-inbox': inbox,
  '004-channels': channels,
  '005-ai': ai,
  '006-commerce': commerce,
  '007-leads': leads,
};
