import { subDays } from 'date-fns/subDays';
import { hasFeature, type CustomerInput } from '@support/domain';
import { conflict, found, hashToken, newToken, Refusal, scopeOf, type Runtime, type Scope } from '../../core';
import { newId } from '../../db';

/** A visitor's scope reaches one conversation only: their own. */
export interface VisitorScope extends Scope {
  conversationId: string;
}

const SILENT_DAYS = 30;

/** A web chat channel with its workspace. The channel's id is public, and is all that a visitor starts with. */
export async function getChat({ db }: Runtime, channelId: string) {
  const chat = await db
    .selectFrom('channels')
    .innerJoin('workspaces', 'workspaces.id', 'channels.workspaceId')
    .select(['channels.workspaceId', 'channels.status', 'workspaces.name as shopName', 'enabledFeatures'])
    .where('channels.id', '=', channelId)
    .where('channels.type', '=', 'web_chat')
    .executeTakeFirst();
  const { status, enabledFeatures, ...rest } = found(chat, 'Chat');
  return { ...rest, isOpen: status !== 'disabled' && hasFeature(enabledFeatures, 'inbox') };
}

async function getOpenChat(runtime: Runtime, channelId: string) {
  const chat = await getChat(runtime, channelId);
  if (!chat.isOpen) throw conflict('channel_disabled', 'This chat is turned off. Please try again later.');
  return chat;
}

/** Always someone new, whatever they typed: only the token leads back to a conversation. */
export async function createVisitor(runtime: Runtime, channelId: string, { name, email }: CustomerInput) {
  const { workspaceId } = await getOpenChat(runtime, channelId);
  const token = newToken();
  await runtime.db
    .insertInto('visitors')
    .values({
      id: newId(),
      workspaceId,
      channelId,
      tokenHash: hashToken(token),
      name,
      email,
      conversationId: newId(),
      hasWritten: false,
      burstStartedAt: new Date().toISOString(),
      burstSize: 0,
    })
    .execute();
  return { token };
}

export async function admitVisitor(
  runtime: Runtime,
  channelId: string,
  token: string,
): Promise<VisitorScope> {
  const visitor = await runtime.db
    .selectFrom('visitors')
    .select(['id', 'workspaceId', 'name', 'conversationId'])
    .where('tokenHash', '=', hashToken(token))
    .where('channelId', '=', channelId)
    .executeTakeFirst();
  if (!visitor) throw new Refusal(401, { code: 'unauthorized', message: 'Start a new chat to continue' });
  await getOpenChat(runtime, channelId);

  const { id, workspaceId, name, conversationId } = visitor;
  return {
    ...scopeOf(runtime, workspaceId, { kind: 'visitor', id, name: name ?? 'A visitor' }),
    conversationId,
  };
}

export async function forgetSilentVisitors({ db }: Runtime): Promise<void> {
  await db
    .deleteFrom('visitors')
    .where('hasWritten', '=', false)
    .where('burstStartedAt', '<', subDays(Date.now(), SILENT_DAYS).toISOString())
    .execute();
}
