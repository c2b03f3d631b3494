import type { AccountTables } from './accounts';
import type { InboxTables } from './inbox';
import type { MachineryTables } from './machinery';
import type { ChannelTables } from './channels';
import type { AiTables } from './ai';
import type { CommerceTables } from './commerce';
import type { LeadTables } from './leads';

export interface Tables
  extends AccountTables, MachineryTables, InboxTables, ChannelTables, AiTables, CommerceTables, LeadTables {}
