import type { ColumnType, Generated } from 'kysely';

/** Read as `Value`, written as `JSON.stringify(value)`. */
export type Json<Value> = ColumnType<Value, string, string>;

export interface WorkspaceRow {
  id: string;
  workspaceId: string;
}

/** The table behind a versioned record of the domain. */
export type RecordRow<Fields> = WorkspaceRow & { version: Generated<number> } & Omit<Fields, 'version'>;
