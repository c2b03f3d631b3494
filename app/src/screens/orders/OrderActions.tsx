import { useState } from 'react';
import { canBecome, canBeTracked, orderApi, orders, type Order, type OrderPatch } from '@support/domain';
import { ButtonRow } from '../../components/orders/ButtonRow';
import { Button } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { askFirst, type Question } from '../../stores/feedback';
import { TrackingSheet } from './TrackingSheet';

const FORWARD = ['packed', 'shipped', 'delivered'] as const;

const cancelQuestion = ({ number, paymentState }: Order): Question => ({
  title: `Cancel order #${number}?`,
  message: `Its items go back into stock.${paymentState === 'paid' ? ' The payment is not refunded by this.' : ''}`,
  confirmLabel: 'Cancel order',
  cancelLabel: 'Keep order',
});

const refundQuestion = ({ number }: Order): Question => ({
  title: `Mark order #${number} refunded?`,
  message: 'This records a refund that you have made. No money moves, and stock stays as it is.',
  confirmLabel: 'Mark refunded',
});

export function OrderActions({ order }: { order: Order }) {
  const update = useCommand(orderApi.update, orders);
  const [sheet, setSheet] = useState<'ship' | 'track' | null>(null);
  const next = FORWARD.find((state) => canBecome(order, state));
  const params = { id: order.id };
  const isDisabled = update.isBlocked;

  async function change(body: OrderPatch, question?: Question): Promise<void> {
    if (!question || (await askFirst(question))) await update.attempt({ params, body });
  }

  return (
    <>
      {next && (
        <Button
          label={`Mark ${next}`}
          isDisabled={isDisabled}
          onPress={() => (next === 'shipped' ? setSheet('ship') : void change({ fulfillment: next }))}
        />
      )}
      <ButtonRow
        buttons={[
          canBeTracked(order) && {
            label: order.trackingNo ? 'Change tracking' : 'Add tracking',
            isDisabled,
            onPress: () => setSheet('track'),
          },
          canBecome(order, 'paid') && {
            label: 'Mark paid',
            isDisabled,
            onPress: () => void change({ paymentState: 'paid' }),
          },
          canBecome(order, 'refunded') && {
            label: 'Mark refunded',
            isDisabled,
            onPress: () => void change({ paymentState: 'refunded' }, refundQuestion(order)),
          },
          canBecome(order, 'cancelled') && {
            label: 'Cancel order',
            variant: 'danger',
            isDisabled,
            onPress: () => void change({ fulfillment: 'cancelled' }, cancelQuestion(order)),
          },
        ]}
      />
      {sheet && (
        <TrackingSheet
          initial={order.trackingNo}
          isShipping={sheet === 'ship'}
          isBlocked={isDisabled}
          onSave={(trackingNo) =>
            update.run({ params, body: { trackingNo, ...(sheet === 'ship' && { fulfillment: 'shipped' }) } })
          }
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
