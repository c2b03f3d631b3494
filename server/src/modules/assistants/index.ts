import { assistantApi, hasFeature } from '@support/domain';
import { on } from '../../core';
import { command, query } from '../../http';
import type { Module } from '../../module';
import { knowledgeSourceDeleted } from '../knowledge';
import { workspaceChanged } from '../workspaces';
import { createAssistant, deleteAssistant, unlinkSource, updateAssistant } from './commands';
import { handingOver, handOverJob } from './handOver';
import { getAssistant, listAssistants, listAssistedChannels, selectAssistants } from './queries';

export { assistantDeleted, createAssistant } from './commands';
export { findAssistant, findAssistantOn, getAssistant } from './queries';

export const assistantsModule: Module = {
  routes: [
    query(assistantApi.list, (scope, input) => listAssistants(scope, input.query)),
    query(assistantApi.get, (scope, { params }) => getAssistant(scope, params.id)),
    query(assistantApi.assistedChannels, listAssistedChannels),
    command(assistantApi.create, (tx, { body }) => createAssistant(tx, body)),
    command(assistantApi.update, (tx, { params, body }) => updateAssistant(tx, params.id, body)),
    command(assistantApi.remove, (tx, { params }) => deleteAssistant(tx, params.id)),
  ],
  reactions: [
    on(knowledgeSourceDeleted, (tx, { id }) => unlinkSource(tx, id)),
    // In jobs, because drafting locks a conversation before the workspace, and this would do the reverse.
    on(workspaceChanged, async (tx, { before, after }) => {
      if (!hasFeature(before.enabledFeatures, 'ai') || hasFeature(after.enabledFeatures, 'ai')) return;
      for (const { id } of await selectAssistants(tx).execute())
        await tx.enqueue(handOverJob, { assistantId: id });
    }),
  ],
  jobs: [handingOver],
};
