import { addMonths } from 'date-fns/addMonths';
import { FEATURE_NAMES, FEATURES, workspaceUpdated, type Workspace } from '@support/domain';
import { defineSignal, readmit, rooms, type Tx } from '../../core';
import { nextVersion } from '../../db';
import { recordActivity } from '../activity';
import { lockWorkspace } from './queries';

type WorkspacePatch = Partial<Pick<Workspace, 'name' | 'timeZone' | 'enabledFeatures' | 'creditsTotal'>>;

export const workspaceChanged = defineSignal<{ before: Workspace; after: Workspace }>('workspace.changed');

const STARTING_CREDITS = 10_000;

/** Creates the workspace that `tx` is scoped to: open the scope with a new id. */
export function createWorkspace(
  tx: Tx,
  input: Pick<Workspace, 'name' | 'currency' | 'timeZone'>,
): Promise<Workspace> {
  return tx.db
    .insertInto('workspaces')
    .values({
      id: tx.workspaceId,
      name: input.name,
      currency: input.currency,
      timeZone: input.timeZone,
      enabledFeatures: JSON.stringify(FEATURES),
      plan: 'Self-hosted',
      renewsAt: addMonths(tx.now, 1).toISOString(),
      creditsTotal: STARTING_CREDITS,
      creditsUsed: 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

function describeFeatureChanges(before: Workspace, after: Workspace): string[] {
  return FEATURES.flatMap((feature) => {
    const isOn = after.enabledFeatures.includes(feature);
    return isOn === before.enabledFeatures.includes(feature)
      ? []
      : `turned ${isOn ? 'on' : 'off'} ${FEATURE_NAMES[feature]}`;
  });
}

function describeSettingChanges(before: Workspace, { name, timeZone, creditsTotal }: Workspace): string[] {
  return [
    name !== before.name && `renamed the workspace to “${name}”`,
    timeZone !== before.timeZone && `set the time zone to ${timeZone}`,
    creditsTotal !== before.creditsTotal &&
      `set the credit allowance to ${creditsTotal.toLocaleString('en-US')}`,
  ].filter((change) => change !== false);
}

export async function updateWorkspace(
  tx: Tx,
  { enabledFeatures, ...patch }: WorkspacePatch,
): Promise<Workspace> {
  const before = await lockWorkspace(tx);
  const features = FEATURES.filter((feature) =>
    (enabledFeatures ?? before.enabledFeatures).includes(feature),
  );
  const after = await tx.db
    .updateTable('workspaces')
    .set({ ...patch, enabledFeatures: JSON.stringify(features), version: nextVersion })
    .where('id', '=', tx.workspaceId)
    .returningAll()
    .executeTakeFirstOrThrow();

  const featureChanges = describeFeatureChanges(before, after);
  for (const change of [...describeSettingChanges(before, after), ...featureChanges]) {
    await recordActivity(tx, 'workspace.changed', after.id, `${tx.actor.name} ${change}`);
  }
  await tx.raise(workspaceChanged, { before, after });
  tx.emit(workspaceUpdated, after);
  if (featureChanges.length > 0) readmit(tx, rooms.workspace(after.id));
  return after;
}
