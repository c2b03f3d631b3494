import { useNavigation } from '@react-navigation/native';
import {
  buyerLabel,
  FULFILLMENTS,
  ORDER_STATE_NAMES,
  orders,
  type Fulfillment,
  type Order,
} from '@support/domain';
import { OrderRow } from '../../components/orders/OrderRow';
import { Chips, nothingFound, RecordList, SearchField, type EmptyStateProps } from '../../components/ui';
import { useFilteredArea } from '../../hooks/useFilteredArea';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useList } from '../../hooks/useServerData';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/params';
import { Page } from '../shell/Page';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'today', label: 'Today' },
  ...FULFILLMENTS.map((value) => ({ value, label: ORDER_STATE_NAMES[value] })),
] as const;

export function OrdersScreen({ route }: ScreenProps<'Orders'>) {
  const navigation = useNavigation();
  const can = useCan();
  const timeZone = useMembership((membership) => membership.timeZone);
  const day = useToday(timeZone);
  const { q, filter, field, chips, listRef } = useFilteredArea<Order, 'all' | 'today' | Fulfillment>(
    route.params,
    FILTERS,
  );
  const fulfillment = FULFILLMENTS.find((state) => state === filter);
  const list = useList(orders, { q, fulfillment, ...(filter === 'today' && { day, timeZone }) });

  const empty: EmptyStateProps =
    filter === 'all'
      ? {
          icon: 'receipt-outline',
          title: 'No orders yet',
          hint: 'Sales from the POS and your online shop show here. A manager can connect the shop on the web, under More, API keys.',
          action: can('pos.sell')
            ? { label: 'Create a sale', onPress: () => navigation.navigate('Pos') }
            : undefined,
        }
      : {
          icon: 'receipt-outline',
          title: fulfillment ? `No ${fulfillment} orders` : 'No orders today',
          hint: 'Choose All to see the others.',
        };

  return (
    <Page isArea title="Orders">
      <SearchField label="Search by number or customer" {...field} />
      <Chips label="Show" {...chips} />
      <RecordList
        ref={listRef}
        list={list}
        listKey={filter}
        empty={q ? nothingFound(q) : empty}
        renderItem={({ item }) => (
          <OrderRow
            order={item}
            title={buyerLabel(item)}
            onPress={() => navigation.navigate('Order', { id: item.id })}
          />
        )}
      />
    </Page>
  );
}
