import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { InboxChip, Permission } from '@support/domain';
import type { IconName } from '../components/ui';
import type { AiParams } from '../screens/ai/routes';
import type { ChannelParams } from '../screens/channels/routes';
import type { InboxParams } from '../screens/inbox/routes';
import type { LeadParams } from '../screens/leads/routes';
import type { OrderParams, OrdersTabParams } from '../screens/orders/routes';
import type { ProductParams, ProductsTabParams } from '../screens/products/routes';
import type { SavedReplyParams } from '../screens/savedReplies/routes';
import type { WorkspaceParams } from '../screens/workspace/routes';

export type TabParams = {
  Overview: undefined;
  /** `open` is the conversation beside the list in a wide window. */
  Inbox: { chip?: InboxChip; open?: string } | undefined;
  Orders: OrdersTabParams;
  Products: ProductsTabParams;
  More: undefined;
};

export type StackParams = InboxParams &
  SavedReplyParams &
  AiParams &
  OrderParams &
  ProductParams &
  ChannelParams &
  LeadParams &
  WorkspaceParams;

export type RootParams = StackParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export interface ScreenProps<Name extends keyof (StackParams & TabParams)> {
  route: { params: (StackParams & TabParams)[Name] };
}

export const MENU_GROUPS = ['Support', 'Shop', 'Workspace'] as const;

export interface ScreenSpec<Params = never> {
  /** The screen's link. Parameters that are not in the path go in its query, so keep them to text. */
  path: string;
  /** For the browser's tab, and the More menu. */
  title: string;
  component: (props: { route: { params: Params } }) => ReactNode;
  /** Without it the screen does not exist for the member: it closes, and its link leads to an area. */
  permission: Permission;
  /** Where Back goes when the screen was opened by its link. The default is More. */
  area?: keyof TabParams;
  menu?: { group: (typeof MENU_GROUPS)[number]; icon: IconName };
}

/** How an area declares its screens, in its `routes.ts`. */
export type Screens<Params> = { [Name in keyof Params]: ScreenSpec<Params[Name]> };

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
