import type { Gate } from '../http';
import type { Module } from '../module';
import { activityModule } from './activity';
import { admitShop, apiKeysModule, isApiKey } from './api-keys';
import { assistantsModule } from './assistants';
import { attachmentsModule } from './attachments';
import { authModule, identify } from './auth';
import { channelsModule } from './channels';
import { conversationsModule } from './conversations';
import { customersModule } from './customers';
import { deliveryModule } from './delivery';
import { emailModule } from './email';
import { healthModule } from './health';
import { knowledgeModule } from './knowledge';
import { leadsModule } from './leads';
import { membersModule } from './members';
import { onboardingModule } from './onboarding';
import { ordersModule } from './orders';
import { overviewModule } from './overview';
import { presenceModule } from './presence';
import { productsModule } from './products';
import { savedRepliesModule } from './saved-replies';
import { searchModule } from './search';
import { suggestionsModule } from './suggestions';
import { webChatModule } from './web-chat';
import { webhooksModule } from './webhooks';
import { admitMember, workspacesModule } from './workspaces';

export const modules: Module[] = [
  healthModule,
  authModule,
  workspacesModule,
  membersModule,
  activityModule,
  channelsModule,
  customersModule,
  conversationsModule,
  savedRepliesModule,
  onboardingModule,
  overviewModule,
  attachmentsModule,
  searchModule,
  presenceModule,
  webChatModule,
  deliveryModule,
  emailModule,
  webhooksModule,
  knowledgeModule,
  assistantsModule,
  suggestionsModule,
  productsModule,
  ordersModule,
  apiKeysModule,
  leadsModule,
];

export const gate: Gate = {
  identify,
  admit: (runtime, token, workspaceId) =>
    (isApiKey(token) ? admitShop : admitMember)(runtime, token, workspaceId),
};
