import { ORDER_STATE_NAMES, type OrderState } from '@support/domain';
import type { Tone } from '../../theme';
import { Badge } from '../ui';

const TONES: Partial<Record<OrderState, Tone>> = {
  unfulfilled: 'amber',
  unpaid: 'amber',
  delivered: 'sage',
  paid: 'sage',
};

export function StateBadge({ state }: { state: OrderState }) {
  return <Badge label={ORDER_STATE_NAMES[state]} tone={TONES[state]} />;
}
