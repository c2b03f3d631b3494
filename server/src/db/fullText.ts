/**
 * The index over `searchEntries.terms`: FTS5 on SQLite, GIN on PostgreSQL. Neither looks into the text.
 * The terms arrive folded and set apart by spaces, so both databases find the same entries.
 */
import { sql, type Kysely, type RawBuilder } from 'kysely';
import { isPostgres, type Db } from './open';

/** Letters, digits and symbols only: no space or quote. */
export interface IndexTerm {
  text: string;
  isPrefix: boolean;
}

const LEXEMES = sql`array_to_tsvector(string_to_array(btrim(terms), ' '))`;

const POSTGRES_INDEX = [sql`create index "searchEntries_terms" on "searchEntries" using gin (${LEXEMES})`];

const ADD_NEW = sql`insert into "searchIndex" (rowid, terms) values (new.id, new.terms)`;
const DROP_OLD = sql`insert into "searchIndex" ("searchIndex", rowid, terms) values ('delete', old.id, old.terms)`;
const SQLITE_INDEX = [
  sql`create virtual table "searchIndex" using fts5(
    terms, content = 'searchEntries', content_rowid = 'id', tokenize = 'ascii',
    detail = 'none', columnsize = 0, prefix = '1 2 3'
  )`,
  sql`create trigger "searchEntries_insert" after insert on "searchEntries" begin ${ADD_NEW}; end`,
  sql`create trigger "searchEntries_delete" after delete on "searchEntries" begin ${DROP_OLD}; end`,
  sql`create trigger "searchEntries_update" after update on "searchEntries" begin ${DROP_OLD}; ${ADD_NEW}; end`,
];

export async function createFullTextIndex(db: Kysely<unknown>): Promise<void> {
  for (const statement of isPostgres(db) ? POSTGRES_INDEX : SQLITE_INDEX) await statement.execute(db);
}

/** A subquery for the entries that hold all of `terms`, in no order. */
export function entriesHolding(
  db: Db,
  terms: IndexTerm[],
): RawBuilder<{ conversationId: string; terms: string }> {
  if (isPostgres(db)) {
    const query = terms.map(({ text, isPrefix }) => `'${text}'${isPrefix ? ':*' : ''}`).join(' & ');
    // Materialized, or a limit outside tempts the planner to read the whole table in hope of early hits.
    return sql`(with hits as materialized (
      select "conversationId", terms from "searchEntries" where ${LEXEMES} @@ ${query}::tsquery
    ) select * from hits)`;
  }
  const query = terms.map(({ text, isPrefix }) => `"${text}"${isPrefix ? '*' : ''}`).join(' ');
  // A left join is left out when the hits are only counted.
  return sql`(
    select "conversationId", "searchEntries".terms
    from "searchIndex" left join "searchEntries" on "searchEntries".id = "searchIndex".rowid
    where "searchIndex" match ${query}
  )`;
}
