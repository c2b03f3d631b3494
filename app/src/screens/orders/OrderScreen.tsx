import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { orders } from '@support/domain';
import { OrderDetails, OrderSummary } from '../../components/orders/OrderDetails';
import { Loaded, Scroll, Section } from '../../components/ui';
import { useCan } from '../../hooks/useMembership';
import { useRecord } from '../../hooks/useServerData';
import type { ScreenProps } from '../../navigation/params';
import { showToast } from '../../stores/feedback';
import { Page } from '../shell/Page';
import { OrderActions } from './OrderActions';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const navigation = useNavigation();
  const record = useRecord(orders, route.params.id);
  const canManage = useCan()('orders.manage');
  const mustLeave = useIsFocused() && record.isGone;

  useEffect(() => {
    if (!mustLeave) return;
    showToast({ text: 'Order not found', isError: true });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Orders' }));
  }, [mustLeave, navigation]);

  return (
    <Page title={record.data ? `Order #${record.data.number}` : 'Order'}>
      {!record.isGone && (
        <Loaded from={record}>
          {(order) => (
            <Scroll>
              <Section>
                <OrderSummary order={order} />
                {canManage && <OrderActions key={order.id} order={order} />}
              </Section>
              <OrderDetails order={order} />
            </Scroll>
          )}
        </Loaded>
      )}
    </Page>
  );
}
