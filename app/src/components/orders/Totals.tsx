import { formatMoney } from '@support/domain';
import { Fact } from './Fact';

interface TotalsProps {
  currency: string;
  subtotalCents: number;
  discountCents: number;
  shippingCents?: number;
  totalCents: number;
}

export function Totals({
  currency,
  subtotalCents,
  discountCents,
  shippingCents = 0,
  totalCents,
}: TotalsProps) {
  const money = (cents: number) => formatMoney(cents, currency);
  return (
    <>
      {discountCents + shippingCents > 0 && <Fact label="Subtotal" value={money(subtotalCents)} />}
      {discountCents > 0 && <Fact label="Discount" value={`−${money(discountCents)}`} />}
      {shippingCents > 0 && <Fact label="Shipping" value={money(shippingCents)} />}
      <Fact isStrong label="Total" value={money(totalCents)} />
    </>
  );
}
