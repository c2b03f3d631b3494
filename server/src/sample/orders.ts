import {
  foldText,
  subtotalOf,
  type OrderInput,
  type OrderPatch,
  type PaymentMethod,
  type Product,
} from '@support/domain';
import { createOrder, updateOrder } from '../modules/orders';
import { listProducts } from '../modules/products';
import { getWorkspace } from '../modules/workspaces';
import { samplePrice, type SampleSku } from './products';
import type { SampleShop } from './shop';

const DAY = 60 * 24;
const SHIPPING_DOLLARS = 6;
const FREE_SHIPPING_OVER_DOLLARS = 60;

const ADDRESSES = {
  'Ines Duarte': '18 Larch Street\nPortland, OR 97209',
  'Tom Becker': '402 Mill Road\nMadison, WI 53703',
  'Priya Nair': '7 Harbor View, Apt 3\nOakland, CA 94607',
  'Jonas Weber': '250 Foundry Avenue\nDenver, CO 80205',
  'Hana Sato': '91 Cedar Court\nSeattle, WA 98103',
  'Oliver Hart': '33 Orchard Lane\nAustin, TX 78704',
  'Sofia Rossi': '5 Canal Walk\nChicago, IL 60614',
  'Mei Chen': '760 Birch Drive\nDuluth, MN 55802',
  'Amara Okoye': '12 Grove Place\nAtlanta, GA 30307',
  'Yusuf Demir': '64 Station Road\nNewark, NJ 07102',
};

/** What happens to an online order after it is placed. Each starts paid, but for `unpaid`. */
const STORIES = {
  unpaid: [],
  unfulfilled: [],
  packed: [{ fulfillment: 'packed' }],
  shipped: [{ fulfillment: 'packed' }, { fulfillment: 'shipped' }],
  delivered: [{ fulfillment: 'packed' }, { fulfillment: 'shipped' }, { fulfillment: 'delivered' }],
  cancelled: [{ fulfillment: 'cancelled' }, { paymentState: 'refunded' }],
} satisfies Record<string, OrderPatch[]>;

type SampleOrder = { ago: number; items: Partial<Record<SampleSku, number>> } & (
  | { buyer: keyof typeof ADDRESSES; story: keyof typeof STORIES; paidBy?: undefined }
  | { paidBy: PaymentMethod }
);

/** Oldest first; `ago` is in minutes. */
const ORDERS: SampleOrder[] = [
  { ago: 14 * DAY, buyer: 'Hana Sato', story: 'delivered', items: { 'PL-MONS': 1, 'CARE-FEED': 1 } },
  { ago: 12.6 * DAY, paidBy: 'card', items: { 'PL-BIRD': 1, 'POT-BASK': 1 } },
  { ago: 11.2 * DAY, buyer: 'Jonas Weber', story: 'delivered', items: { 'PL-ZZ': 2, 'PL-SNAK': 2 } },
  { ago: 9.4 * DAY, buyer: 'Ines Duarte', story: 'delivered', items: { 'PL-MONS': 1 } },
  { ago: 7.3 * DAY, buyer: 'Yusuf Demir', story: 'cancelled', items: { 'POT-SELF': 2 } },
  { ago: 6.5 * DAY, buyer: 'Oliver Hart', story: 'delivered', items: { 'PL-RUBB': 1, 'CARE-SOIL': 1 } },
  { ago: 6.1 * DAY, buyer: 'Sofia Rossi', story: 'delivered', items: { 'POT-TER6': 3, 'PL-ALOE': 1 } },
  { ago: 5.2 * DAY, paidBy: 'cash', items: { 'PL-POTH': 1, 'CARE-PERL': 2 } },
  { ago: 4.6 * DAY, buyer: 'Tom Becker', story: 'delivered', items: { 'PL-FIG': 1 } },
  { ago: 4.1 * DAY, buyer: 'Ines Duarte', story: 'delivered', items: { 'POT-CER8': 1 } },
  { ago: 3.2 * DAY, buyer: 'Mei Chen', story: 'packed', items: { 'PL-CALA': 1, 'CARE-MIST': 1 } },
  { ago: 2.3 * DAY, buyer: 'Hana Sato', story: 'shipped', items: { 'CARE-MOSS': 1, 'CARE-NEEM': 1 } },
  { ago: 1.4 * DAY, buyer: 'Amara Okoye', story: 'shipped', items: { 'PL-MONS': 1 } },
  { ago: 1.1 * DAY, buyer: 'Priya Nair', story: 'packed', items: { 'PL-FERN': 2, 'POT-HANG': 2 } },
  { ago: 190, paidBy: 'card', items: { 'PL-SNAK': 1, 'POT-CER8': 1 } },
  { ago: 95, buyer: 'Jonas Weber', story: 'unpaid', items: { 'PL-PARL': 3 } },
  { ago: 38, paidBy: 'cash', items: { 'PL-SPID': 1, 'CARE-FEED': 1 } },
  { ago: 21, buyer: 'Sofia Rossi', story: 'unfulfilled', items: { 'PL-POTH': 2, 'CARE-SOIL': 1 } },
  { ago: 3, buyer: 'Oliver Hart', story: 'unfulfilled', items: { 'PL-FIG': 1, 'POT-BASK': 1 } },
];

function inputOf(sample: SampleOrder, catalogue: Product[], currency: string): OrderInput {
  const items = catalogue.flatMap(({ id, sku, priceCents }) => {
    const qty = sample.items[sku as SampleSku];
    return qty ? [{ productId: id, qty, unitCents: priceCents }] : [];
  });
  if (sample.paidBy) return { source: 'pos', items, paymentMethod: sample.paidBy };

  const shipsFree = subtotalOf(items) > samplePrice(FREE_SHIPPING_OVER_DOLLARS, currency);
  return {
    source: 'online',
    items,
    shippingCents: shipsFree ? 0 : samplePrice(SHIPPING_DOLLARS, currency),
    paymentState: sample.story === 'unpaid' ? 'unpaid' : 'paid',
    customerName: sample.buyer,
    customerEmail: `${foldText(sample.buyer).replace(' ', '.')}@example.com`,
    shippingAddress: ADDRESSES[sample.buyer],
  };
}

export async function addSampleOrders(shop: SampleShop): Promise<void> {
  const { currency } = await getWorkspace(shop.scope);
  const { items: catalogue } = await listProducts(shop.scope, {});
  const cashier = shop.team.at(-1);
  const packer = shop.team.find(({ role }) => role === 'manager') ?? shop.team[0];

  for (const sample of ORDERS) {
    const input = inputOf(sample, catalogue, currency);
    if (sample.paidBy) {
      await shop.at(sample.ago, (tx) => createOrder(tx, input, currency), cashier);
      continue;
    }

    const actor = { kind: 'shop', id: 'sample-shop', name: 'Online shop' } as const;
    const { id, number } = await shop.at(sample.ago, (tx) => createOrder({ ...tx, actor }, input, currency));
    const steps: OrderPatch[] = STORIES[sample.story];
    for (const [index, step] of steps.entries()) {
      const tracking = step.fulfillment === 'shipped' && { trackingNo: `FF48${number}207US` };
      const ago = sample.ago - (step.fulfillment === 'delivered' ? 3.8 * DAY : (index + 1) * 150);
      await shop.at(ago, (tx) => updateOrder(tx, id, { ...step, ...tracking }), packer);
    }
  }
}
