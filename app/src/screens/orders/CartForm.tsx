import { decimalsOf, PAYMENT_METHOD_NAMES, PAYMENT_METHODS, type Checkout } from '@support/domain';
import { CartRow } from '../../components/orders/CartRow';
import { Section, SelectField, TextField } from '../../components/ui';
import type { CartControls } from '../../hooks/useCart';

const METHODS = PAYMENT_METHODS.map((value) => ({ value, label: PAYMENT_METHOD_NAMES[value] }));

export function CartForm({
  till: { cart, currency, checkout, isFrozen, change, setQuantity },
}: {
  till: CartControls;
}) {
  const bind = (name: keyof Checkout['problems']) => ({
    value: cart[name],
    error: checkout.problems[name],
    readOnly: isFrozen,
    placeholder: 'Optional',
    onChangeText: (text: string) => change({ [name]: text }),
  });

  return (
    <>
      <Section hasRows>
        {cart.lines.map((line) => (
          <CartRow
            key={line.productId}
            line={line}
            currency={currency}
            isDisabled={isFrozen}
            onQuantity={(qty) => setQuantity(line.productId, qty)}
          />
        ))}
      </Section>
      <Section>
        <SelectField
          label="Payment method"
          choices={METHODS}
          value={cart.paymentMethod}
          isDisabled={isFrozen}
          onChange={(paymentMethod) => change({ paymentMethod })}
        />
        <TextField
          label={`Discount (${currency})`}
          inputMode={decimalsOf(currency) > 0 ? 'decimal' : 'numeric'}
          {...bind('discount')}
        />
        <TextField label="Customer name" autoCapitalize="words" {...bind('customerName')} />
        <TextField
          label="Customer e-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...bind('customerEmail')}
        />
      </Section>
    </>
  );
}
