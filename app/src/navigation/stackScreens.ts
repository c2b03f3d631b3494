import { aiScreens } from '../screens/ai/routes';
import { channelScreens } from '../screens/channels/routes';
import { inboxScreens } from '../screens/inbox/routes';
import { leadScreens } from '../screens/leads/routes';
import { orderScreens } from '../screens/orders/routes';
import { productScreens } from '../screens/products/routes';
import { savedReplyScreens } from '../screens/savedReplies/routes';
import { workspaceScreens } from '../screens/workspace/routes';
import type { ScreenSpec, StackParams } from './params';

/** Every screen that opens over the five areas, in the order of the More menu. */
export const stackScreens = Object.entries<ScreenSpec>({
  ...inboxScreens,
  ...savedReplyScreens,
  ...aiScreens,
  ...channelScreens,
  ...orderScreens,
  ...productScreens,
  ...leadScreens,
  ...workspaceScreens,
}).map(([name, spec]) => ({ ...spec, name: name as keyof StackParams }));
