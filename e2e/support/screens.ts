import type { StackParams, TabParams } from '../../app/src/navigation/params';
import { apiAs } from './api';

/** A link to each of the app's screens in the stand-in's sample shop. The type keeps it complete. */
export async function screenPaths(url: string): Promise<Record<keyof (TabParams & StackParams), string>> {
  const owner = await apiAs(url, 'owner');
  const first = async (list: string, query = '') =>
    `${list}/${(await owner.get(`/${list}${query}`)).items[0].id}`;
  const [conversation, product, source, assistant, channel] = [
    await first('conversations', '?status=open'),
    await first('products'),
    await first('knowledge-sources'),
    await first('assistants'),
    await first('channels'),
  ];
  return {
    Overview: 'overview',
    Inbox: 'inbox',
    Conversation: conversation,
    Customer: `${conversation}/customer`,
    Orders: 'orders',
    Order: await first('orders'),
    Products: 'products',
    Product: product,
    NewProduct: 'products/new',
    EditProduct: `${product}/edit`,
    Scanner: 'scanner',
    Pos: 'pos',
    More: 'more',
    SavedReplies: 'saved-replies',
    NewSavedReply: 'saved-replies/new',
    SavedReply: await first('saved-replies'),
    KnowledgeSources: 'knowledge-sources',
    NewKnowledgeSource: 'knowledge-sources/new',
    KnowledgeSource: source,
    EditKnowledgeSource: `${source}/edit`,
    Assistants: 'assistants',
    NewAssistant: 'assistants/new',
    Assistant: assistant,
    EditAssistant: `${assistant}/edit`,
    Channels: 'channels',
    Channel: channel,
    ConnectChannel: 'channels/connect',
    ChannelSettings: `${channel}/settings`,
    Leads: 'leads',
    NewLead: 'leads/new',
    Lead: await first('leads'),
    ApiKeys: 'api-keys',
    Activity: 'activity',
    Members: 'members',
    Member: await first('members'),
    Invite: 'members/invite',
    Billing: 'billing',
    Settings: 'settings',
    Password: 'settings/password',
    WorkspaceSettings: 'workspace',
    NewWorkspace: 'new-workspace',
  };
}
