import { StyleSheet, View } from 'react-native';
import {
  buyerLabel,
  formatMoney,
  ORDER_STATE_NAMES,
  PAYMENT_METHOD_NAMES,
  subtotalOf,
  type Order,
} from '@support/domain';
import { space, themedStyles } from '../../theme';
import { formatMoment } from '../../utils/time';
import { Card, Row, Section, Text } from '../ui';
import { Fact } from './Fact';
import { StateBadge } from './StateBadge';
import { Totals } from './Totals';

const STEP_NAMES = { ...ORDER_STATE_NAMES, placed: 'Placed', tracking: 'Tracking number changed' };

export function OrderSummary({ order }: { order: Order }) {
  return (
    <View style={useStyles().summary}>
      <StateBadge state={order.fulfillment} />
      <StateBadge state={order.paymentState} />
      <Text variant="secondary" color="muted">
        {order.source === 'pos' ? 'POS' : 'Online'} · {formatMoment(order.createdAt)}
      </Text>
    </View>
  );
}

/** Items, totals, customer, shipping and timeline. */
export function OrderDetails({ order }: { order: Order }) {
  const styles = useStyles();
  const { currency, customerName, customerEmail, shippingAddress, trackingNo, paymentMethod } = order;
  return (
    <>
      <Section title="Items">
        <Card>
          {order.items.map(({ name, qty, unitCents }, line) => (
            <View key={line} style={styles.item}>
              <View style={styles.name}>
                <Text variant="rowTitle">{name}</Text>
                <Text variant="secondary" color="muted">
                  {qty} × {formatMoney(unitCents, currency)}
                </Text>
              </View>
              <Text>{formatMoney(qty * unitCents, currency)}</Text>
            </View>
          ))}
          <View style={styles.rule} />
          <Totals {...order} subtotalCents={subtotalOf(order.items)} />
          {paymentMethod && <Fact label="Payment" value={PAYMENT_METHOD_NAMES[paymentMethod]} />}
        </Card>
      </Section>

      <Section title="Customer">
        <Card>
          <Text selectable variant="rowTitle">
            {buyerLabel(order)}
          </Text>
          {customerName && customerEmail && (
            <Text selectable color="muted">
              {customerEmail}
            </Text>
          )}
          {shippingAddress && <Fact label="Ship to" value={shippingAddress} />}
          {trackingNo && <Fact label="Tracking" value={trackingNo} />}
        </Card>
      </Section>

      <Section title="Timeline" hasRows>
        {order.timeline.map(({ step, at, byName }, index) => (
          <Row
            key={index}
            icon={step === 'cancelled' ? 'close-circle-outline' : 'checkmark-circle-outline'}
            title={STEP_NAMES[step]}
            detail={`${formatMoment(at)} · ${byName}`}
            detailLines={2}
          />
        ))}
      </Section>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  item: { flexDirection: 'row', gap: space.gutter },
  name: { flex: 1 },
  rule: { height: StyleSheet.hairlineWidth, marginVertical: space.xs, backgroundColor: colors.edge },
}));
