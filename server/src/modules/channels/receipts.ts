import { hashToken, type Scope, type Tx } from '../../core';

const idOf = (channelId: string, key: string) => hashToken(`${channelId} ${key}`);

/** Notes that a channel has brought in the item with this key. False when it already had. */
export async function takeReceipt({ db }: Tx, channelId: string, key: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('receipts')
    .values({ id: idOf(channelId, key), channelId })
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

export async function hasReceipt({ db }: Scope, channelId: string, key: string): Promise<boolean> {
  const query = db.selectFrom('receipts').select('id').where('id', '=', idOf(channelId, key));
  return Boolean(await query.executeTakeFirst());
}
