import type { Customer } from '@support/domain';

export function CustomerOrders(_props: { customer: Customer }) {
  return null;
}
