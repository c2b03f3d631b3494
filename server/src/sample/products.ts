import { decimalsOf } from '@support/domain';
import { addImage, createProduct } from '../modules/products';
import { getWorkspace } from '../modules/workspaces';
import { drawPicture, type Motif } from './pictures';
import type { SampleShop } from './shop';

/** Oldest first. Stock is what there was before the sample's orders. */
const CATALOGUE = {
  'CARE-MOSS': ['Sphagnum moss, 5 oz', 'bag', 9, 30],
  'CARE-NEEM': ['Neem oil spray', 'bottle', 11, 26],
  'CARE-CACT': ['Cactus mix, 2 qt', 'bag', 8, 18],
  'CARE-PERL': ['Perlite, 2 qt', 'bag', 6, 4],
  'POT-HANG': ['Hanging planter', 'pot', 22, 14],
  'POT-BASK': ['Seagrass basket', 'pot', 26, 11],
  'PL-ALOE': ['Aloe vera', 'spiky', 14, 21],
  'PL-SPID': ['Spider plant', 'spiky', 16, 17],
  'POT-TER6': ['Terracotta pot, 6 in', 'pot', 9, 48],
  'PL-RUBB': ['Rubber plant', 'leafy', 38, 9],
  'CARE-MIST': ['Brass mister', 'bottle', 19, 12],
  'PL-PARL': ['Parlour palm', 'spiky', 29, 15],
  'PL-FERN': ['Boston fern', 'leafy', 24, 13],
  'POT-SELF': ['Self-watering pot, 7 in', 'pot', 21, 20],
  'PL-ZZ': ['ZZ plant', 'spiky', 32, 19],
  'CARE-SOIL': ['House plant potting mix, 4 qt', 'bag', 12, 40],
  'PL-BIRD': ['Bird of paradise, large', 'leafy', 95, 1],
  'PL-CALA': ['Calathea orbifolia', 'leafy', 34, 4],
  'CARE-FEED': ['Liquid plant food', 'bottle', 13, 35],
  'PL-POTH': ['Golden pothos', 'leafy', 18, 28],
  'POT-CER8': ['Ceramic pot, 8 in', 'pot', 28, 16],
  'PL-FIG': ['Fiddle leaf fig', 'leafy', 65, 5],
  'PL-SNAK': ['Snake plant', 'spiky', 26, 24],
  'PL-MONS': ['Monstera deliciosa', 'leafy', 42, 18],
} satisfies Record<string, [name: string, motif: Motif, dollars: number, stock: number]>;

export type SampleSku = keyof typeof CATALOGUE;

/** A dollar becomes one unit of `currency`, or a hundred where it has no decimals. */
export const samplePrice = (dollars: number, currency: string) => dollars * 10 ** (decimalsOf(currency) || 2);

/** An EAN-13 from the range that is kept for use within one shop. */
function barcodeOf(index: number): string {
  const digits = String(200_000_100_001 + index);
  const sum = [...digits].reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export async function addSampleProducts(shop: SampleShop): Promise<void> {
  const { currency } = await getWorkspace(shop.scope);
  const entries = await Promise.all(
    Object.entries(CATALOGUE).map(async ([sku, [name, motif, dollars, stock]], index) => ({
      input: {
        name,
        sku,
        barcode: barcodeOf(index),
        priceCents: samplePrice(dollars, currency),
        stock,
        lowStockAt: 4,
      },
      picture: await drawPicture(motif, index),
    })),
  );

  await shop.at(
    60 * 24 * 30,
    async (tx) => {
      for (const { input, picture } of entries) {
        const { id } = await createProduct(tx, input);
        await addImage(tx, id, { image: picture, thumbnail: picture });
      }
    },
    shop.team[0],
  );
}
