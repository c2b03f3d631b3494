import { sql, type SqlBool } from 'kysely';
import {
  activity,
  activityCreated,
  type ActivityEvent,
  type ActivityType,
  type Page,
  type PageRequest,
} from '@support/domain';
import { memberIdOf, type Scope, type Tx } from '../../core';
import { fetchPage, newId } from '../../db';

/** `summary` is a whole sentence, such as "Maya resolved the conversation with Ines". It quotes no message. */
export async function recordActivity(
  tx: Tx,
  type: ActivityType,
  targetId: string,
  summary: string,
): Promise<void> {
  const event = { id: newId(), version: 1, type, actorId: memberIdOf(tx), targetId, summary, at: tx.now };
  await tx.db
    .insertInto('activity')
    .values({ ...event, workspaceId: tx.workspaceId })
    .execute();
  tx.emit(activityCreated, event);
}

export function listActivity({ db, workspaceId }: Scope, request: PageRequest): Promise<Page<ActivityEvent>> {
  const [at, id = ''] = request.cursor?.split(' ') ?? [];
  const events = db
    .selectFrom('activity')
    .select(['id', 'version', 'type', 'actorId', 'targetId', 'summary', 'at'])
    .where('workspaceId', '=', workspaceId)
    .$if(Boolean(at), (rest) => rest.where(sql<SqlBool>`(at, id) < (${at}, ${id})`))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc');
  return fetchPage(events, request, activity.sortKey);
}
