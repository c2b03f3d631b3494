import { isGateway } from '@support/domain';
import { notFound, type Tx } from '../../core';
import { recordActivity } from '../activity';
import { getCredentials, getSettings, lockChannel, saveSettings } from '../channels';
import { newSigningSecret } from './signature';

export async function revealSecret(tx: Tx, id: string, isRenewed = false): Promise<{ secret: string }> {
  const { type, label } = await lockChannel(tx, id);
  // A mailbox's password is kept in the same place, and must never come out.
  if (!isGateway(type)) throw notFound('Signing secret');
  if (!isRenewed) return { secret: (await getCredentials(tx, id)).secret };

  const secret = newSigningSecret();
  await saveSettings(tx, id, await getSettings<object>(tx, id), secret);
  await recordActivity(
    tx,
    'channel.changed',
    id,
    `${tx.actor.name} replaced the signing secret of “${label}”`,
  );
  return { secret };
}
