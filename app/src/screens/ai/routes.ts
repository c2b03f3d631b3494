import type { Screens } from '../../navigation/params';
import { secondary } from '../../navigation/secondary';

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
    component: secondary('KnowledgeSourcesScreen'),
    menu: { group: 'Support', icon: 'book-outline' },
  },
  NewKnowledgeSource: {
    ...ofKnowledge,
    path: 'knowledge-sources/new',
    title: 'New source',
    component: secondary('NewKnowledgeSourceScreen'),
  },
  KnowledgeSource: {
    ...ofKnowledge,
    path: 'knowledge-sources/:id',
    title: 'Knowledge source',
    component: secondary('KnowledgeSourceScreen'),
  },
  EditKnowledgeSource: {
    ...ofKnowledge,
    path: 'knowledge-sources/:id/edit',
    title: 'Edit source',
    component: secondary('EditKnowledgeSourceScreen'),
  },
  Assistants: {
    ...ofAssistants,
    path: 'assistants',
    title: 'AI assistants',
    component: secondary('AssistantsScreen'),
    menu: { group: 'Support', icon: 'sparkles-outline' },
  },
  NewAssistant: {
    ...ofAssistants,
    path: 'assistants/new',
    title: 'New assistant',
    component: secondary('NewAssistantScreen'),
  },
  Assistant: {
    ...ofAssistants,
    path: 'assistants/:id',
    title: 'Assistant',
    component: secondary('AssistantScreen'),
  },
  EditAssistant: {
    ...ofAssistants,
    path: 'assistants/:id/edit',
    title: 'Edit assistant',
    component: secondary('EditAssistantScreen'),
  },
};
