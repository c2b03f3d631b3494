import type { SampleShop } from './shop';
export async function addSampleLeads(_shop: SampleShop): Promise<void> {}
