import type { Area } from '../components/shell/AreaBar';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import type { ScreenSpec, TabParams } from './params';
import { secondary } from './secondary';

type TabSpec = Area<keyof TabParams> & Pick<ScreenSpec, 'component' | 'permission'>;

export const tabScreens: TabSpec[] = [
  {
    name: 'Overview',
    component: OverviewScreen,
    permission: 'workspace.read',
    icon: 'grid-outline',
    activeIcon: 'grid',
  },
  {
    name: 'Inbox',
    component: InboxScreen,
    permission: 'conversations.work',
    icon: 'chatbubbles-outline',
    activeIcon: 'chatbubbles',
  },
  {
    name: 'Orders',
    component: secondary('OrdersScreen'),
    permission: 'orders.read',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
  },
  {
    name: 'Products',
    component: secondary('ProductsScreen'),
    permission: 'products.read',
    icon: 'pricetags-outline',
    activeIcon: 'pricetags',
  },
  {
    name: 'More',
    component: MoreScreen,
    permission: 'workspace.read',
    icon: 'menu-outline',
    activeIcon: 'menu',
  },
];
