import { conflict, type Scope, type Tx } from '../../core';

const settingsOf = ({ db, workspaceId }: Scope, channelId: string) =>
  db.selectFrom('channelSettings').where('workspaceId', '=', workspaceId).where('id', '=', channelId);

export async function findSettings<Settings>(scope: Scope, channelId: string): Promise<Settings | undefined> {
  return (await settingsOf(scope, channelId).select('settings').executeTakeFirst())?.settings as Settings;
}

const notSetUp = () => conflict('not_set_up', 'This channel has no settings yet');

export async function getSettings<Settings>(scope: Scope, channelId: string): Promise<Settings> {
  const settings = await findSettings<Settings>(scope, channelId);
  if (!settings) throw notSetUp();
  return settings;
}

/** Settings and secret in one read, so that a new password never goes to an old host. */
export async function getCredentials<Settings>(scope: Scope, channelId: string) {
  const row = await settingsOf(scope, channelId).selectAll().executeTakeFirst();
  if (!row) throw notSetUp();
  try {
    return { settings: row.settings as Settings, secret: scope.services.secrets.unseal(row.sealedSecret) };
  } catch {
    throw conflict(
      'key_changed',
      'The server’s key has changed. Set this channel’s password or secret again.',
    );
  }
}

export async function saveSettings(
  tx: Tx,
  channelId: string,
  settings: object,
  secret: string,
): Promise<void> {
  const row = { settings: JSON.stringify(settings), sealedSecret: tx.services.secrets.seal(secret) };
  await tx.db
    .insertInto('channelSettings')
    .values({ id: channelId, workspaceId: tx.workspaceId, ...row })
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
}
