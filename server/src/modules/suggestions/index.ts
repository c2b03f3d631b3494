import { assistantApi, suggestionApi } from '@support/domain';
import { command, preparedCommand, query } from '../../http';
import type { Module } from '../../module';
import { getAssistant } from '../assistants';
import { prepareAsked, storeAsked, tryQuestion } from './ask';
import { listDraftings } from './draftings';
import { drafting } from './draftJob';
import { countLearning } from './examples';
import { forgetExamples, reactions } from './reactions';
import { listOtherAnswers, prepareVerdict, settle } from './review';
import { listSuggestions } from './store';

export const suggestionsModule: Module = {
  routes: [
    query(suggestionApi.list, (scope, input) =>
      listSuggestions(scope, input.params.conversationId, input.query),
    ),
    query(suggestionApi.drafting, (scope, input) => listDraftings(scope, input.query)),
    query(suggestionApi.otherAnswers, (scope, input) => listOtherAnswers(scope, input.params, input.query.q)),
    preparedCommand(
      suggestionApi.ask,
      (scope, { params }) => prepareAsked(scope, params.conversationId),
      (tx, prepared, { params }) => storeAsked(tx, params.conversationId, prepared),
    ),
    preparedCommand(
      suggestionApi.settle,
      (scope, { params, body }) => prepareVerdict(scope, params, body),
      (tx, other, { params, body }) => settle(tx, params, body, other),
    ),
    query(assistantApi.tryQuestion, (scope, { params, body }) =>
      tryQuestion(scope, params.id, body.question),
    ),
    query(assistantApi.drafter, ({ services }) =>
      Promise.resolve({ model: services.config.languageModel?.name ?? null }),
    ),
    query(assistantApi.learning, async (scope, { params }) =>
      countLearning(scope, (await getAssistant(scope, params.id)).id),
    ),
    command(assistantApi.forget, async (tx, { params }) => {
      await forgetExamples(tx, await getAssistant(tx, params.id));
      return countLearning(tx, params.id);
    }),
  ],
  reactions,
  jobs: [drafting],
};
