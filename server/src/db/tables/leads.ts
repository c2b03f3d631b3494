import type { Lead } from '@support/domain';
import type { RecordRow } from './columns';

export interface LeadTables {
  leads: RecordRow<Lead> & { searchText: string };
}
