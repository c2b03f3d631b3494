import { knowledgeApi, MAX_SOURCE_LENGTH } from '@support/domain';
import { command, query, withOptions } from '../../http';
import type { Module } from '../../module';
import { createSource, deleteSource, retrySource, updateSource } from './commands';
import { indexing } from './indexing';
import { getPassage } from './passages';
import { getWholeSource, listSources } from './queries';

export { createSource, knowledgeSourceDeleted } from './commands';
export { indexSource } from './indexing';
export { pace } from './pace';
export {
  findPassage,
  findSources,
  getPassage,
  listEditions,
  readPassages,
  type SourceEdition,
} from './passages';
export { isQuestion, LIST_MARK, sentencesOf } from './sentences';

/** JSON may spell a character in six bytes. */
const roomForText = { bodyLimit: 6 * MAX_SOURCE_LENGTH + 10_000 };

export const knowledgeModule: Module = {
  routes: [
    query(knowledgeApi.list, (scope, input) => listSources(scope, input.query)),
    query(knowledgeApi.get, (scope, { params }) => getWholeSource(scope, params.id)),
    withOptions(
      roomForText,
      command(knowledgeApi.create, (tx, { body }) => createSource(tx, body)),
    ),
    withOptions(
      roomForText,
      command(knowledgeApi.update, (tx, { params, body }) => updateSource(tx, params.id, body)),
    ),
    command(knowledgeApi.retry, (tx, { params }) => retrySource(tx, params.id)),
    command(knowledgeApi.remove, (tx, { params }) => deleteSource(tx, params.id)),
    query(knowledgeApi.passage, (scope, { params }) => getPassage(scope, params.id)),
  ],
  jobs: [indexing],
};
