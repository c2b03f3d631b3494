import { describe, expect, it } from 'vitest';
import { checkOut, EMPTY_CART, withCurrentProducts, withOneMore, withQuantity } from './cart';

const fern = { id: 'fern', name: 'Fern', priceCents: 1010, stock: 5 };
const pot = { id: 'pot', name: 'Pot', priceCents: 20, stock: 1 };
const lines = [fern, pot, fern].reduce(withOneMore, []);

describe('a cart', () => {
  it('totals its lines less the discount, and sends the total that it showed', () => {
    const cart = { ...EMPTY_CART, lines, discount: '0,30', customerEmail: ' Ines@Example.com ' };

    expect(checkOut(cart, 'USD').sale).toEqual({
      source: 'pos',
      items: [
        { productId: 'fern', qty: 2 },
        { productId: 'pot', qty: 1 },
      ],
      discountCents: 30,
      totalCents: 2010,
      paymentMethod: 'cash',
      customerName: null,
      customerEmail: 'ines@example.com',
    });
  });

  it('checks its discount again when it shrinks', () => {
    const cart = { ...EMPTY_CART, lines, discount: '20.40' };
    expect(checkOut(cart, 'USD').sale).toMatchObject({ totalCents: 0 });

    expect(checkOut({ ...cart, lines: withQuantity(lines, 'pot', 0) }, 'USD')).toMatchObject({
      problems: { discount: 'The discount cannot be more than the subtotal' },
      sale: undefined,
    });
  });

  it('names each field that cannot be read', () => {
    const { problems, sale } = checkOut(
      { ...EMPTY_CART, lines, discount: '10%', customerEmail: 'ines' },
      'USD',
    );

    expect(sale).toBeUndefined();
    expect(problems).toEqual({
      discount: 'Type an amount such as 12.50',
      customerEmail: 'E-mail must look like name@example.com',
    });
  });

  it("takes the server's prices, and drops a deleted product", () => {
    expect(
      withCurrentProducts(lines, { products: [{ ...fern, priceCents: 1200 }], missingIds: ['pot'] }),
    ).toEqual([{ productId: 'fern', name: 'Fern', qty: 2, unitCents: 1200, stock: 5 }]);
  });
});
