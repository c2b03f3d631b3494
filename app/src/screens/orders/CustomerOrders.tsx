import { useNavigation } from '@react-navigation/native';
import { orders, type Customer } from '@support/domain';
import { OrderRow } from '../../components/orders/OrderRow';
import { Button, Loaded, Row, Section, Skeleton } from '../../components/ui';
import { useCan } from '../../hooks/useMembership';
import { useList } from '../../hooks/useServerData';

export function CustomerOrders({ customer: { id, email, isEmailVerified } }: { customer: Customer }) {
  const navigation = useNavigation();
  const isEnabled = useCan()('orders.read');
  const list = useList(orders, { customerId: id, customerEmail: email ?? undefined }, { isEnabled });
  if (!isEnabled) return null;

  const hasUnverified = !isEmailVerified && list.data?.some(({ customerId }) => customerId !== id);
  return (
    <Section title="Orders" hasRows>
      {hasUnverified && (
        <Row
          icon="help-circle-outline"
          color="amber"
          title="This address is unverified"
          detail="Anyone can type it. Check who is asking before you share an order's details."
          detailLines={0}
        />
      )}
      {list.data?.length === 0 && (
        <Row
          icon="receipt-outline"
          color="muted"
          title={email ? 'No orders' : 'Add an e-mail address to find their orders'}
        />
      )}
      <Loaded from={list} skeleton={<Skeleton rows={1} />}>
        {(items) =>
          items.map((order) => (
            <OrderRow
              key={order.id}
              order={order}
              title={order.items.map(({ name }) => name).join(', ')}
              hasTracking
              isUnverified={!isEmailVerified && order.customerId !== id}
              onPress={() => navigation.navigate('Order', { id: order.id })}
            />
          ))
        }
      </Loaded>
      {list.hasMore && <Button variant="text" label="Show earlier" onPress={list.loadMore} />}
    </Section>
  );
}
