export { isDeadlock, isUniqueViolation } from './errors';
export { matchesSearch, newId, nextVersion } from './expressions';
export { migrate } from './migrate';
export { isPostgres, openDatabase, type Database, type Db } from './open';
export { fetchPage, mapPage, pageById } from './paging';
export type { Tables } from './tables';
export { entriesHolding, type IndexTerm } from './fullText';
