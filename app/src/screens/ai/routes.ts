import type { Screens } from '../../navigation/params';
import { EditAssistantScreen, NewAssistantScreen } from './AssistantFormScreen';
import { AssistantScreen } from './AssistantScreen';
import { AssistantsScreen } from './AssistantsScreen';
import { EditKnowledgeSourceScreen, NewKnowledgeSourceScreen } from './KnowledgeSourceFormScreen';
import { KnowledgeSourceScreen } from './KnowledgeSourceScreen';
import { KnowledgeSourcesScreen } from './KnowledgeSourcesScreen';

export type AiParams = {
  KnowledgeSources: undefined;
  NewKnowledgeSource: undefined;
  KnowledgeSource: { id: string };
  EditKnowledgeSource: { id: string };
  Assistants: undefined;
  NewAssistant: undefined;
  Assistant: { id: string };
  EditAssistant: { id: string };
};

const ofKnowledge = { permission: 'knowledge.manage' } as const;
const ofAssistants = { permission: 'assistants.manage' } as const;

export const aiScreens: Screens<AiParams> = {
  KnowledgeSources: {
    ...ofKnowledge,
    path: 'knowledge-sources',
    title: 'Knowledge sources',
    component: KnowledgeSourcesScreen,
    menu: { group: 'Support', icon: 'book-outline' },
  },
  NewKnowledgeSource: {
    ...ofKnowledge,
    path: 'knowledge-sources/new',
    title: 'New source',
    component: NewKnowledgeSourceScreen,
  },
  KnowledgeSource: {
    ...ofKnowledge,
    path: 'knowledge-sources/:id',
    title: 'Knowledge source',
    component: KnowledgeSourceScreen,
  },
  EditKnowledgeSource: {
    ...ofKnowledge,
    path: 'knowledge-sources/:id/edit',
    title: 'Edit source',
    component: EditKnowledgeSourceScreen,
  },
  Assistants: {
    ...ofAssistants,
    path: 'assistants',
    title: 'AI assistants',
    component: AssistantsScreen,
    menu: { group: 'Support', icon: 'sparkles-outline' },
  },
  NewAssistant: {
    ...ofAssistants,
    path: 'assistants/new',
    title: 'New assistant',
    component: NewAssistantScreen,
  },
  Assistant: { ...ofAssistants, path: 'assistants/:id', title: 'Assistant', component: AssistantScreen },
  EditAssistant: {
    ...ofAssistants,
    path: 'assistants/:id/edit',
    title: 'Edit assistant',
    component: EditAssistantScreen,
  },
};
