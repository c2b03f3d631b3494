import type { Area } from '../components/shell/AreaBar';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { OverviewScreen } from '../screens/overview/OverviewScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import type { ScreenSpec, TabParams } from './params';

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
    component: OrdersScreen,
    permission: 'orders.read',
    icon: 'receipt-outline',
    activeIcon: 'receipt',
  },
  {
    name: 'Products',
    component: ProductsScreen,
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
