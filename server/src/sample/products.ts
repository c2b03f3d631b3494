import type { SampleShop } from './shop';
export async function addSampleProducts(_shop: SampleShop): Promise<void> {}
