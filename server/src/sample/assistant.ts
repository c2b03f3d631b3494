import type { SampleShop } from './shop';
export async function addSampleAssistant(_shop: SampleShop, _channelId: string): Promise<void> {}
