import type { SampleShop } from './shop';
export async function addSampleOrders(_shop: SampleShop): Promise<void> {}
