import { createAssistant } from '../modules/assistants';
import { createSource, indexSource } from '../modules/knowledge';
import { SAMPLE_KNOWLEDGE } from './knowledge';
import type { SampleShop } from './shop';

const THREE_WEEKS = 21 * 24 * 60;

export async function addSampleAssistant(
  { at, scope, team: [owner] }: SampleShop,
  channelId: string,
): Promise<void> {
  const sourceIds: string[] = [];
  for (const [title, content] of Object.entries(SAMPLE_KNOWLEDGE)) {
    const source = await at(
      THREE_WEEKS,
      (tx) => createSource(tx, { kind: 'text', title, content: content.trim() }),
      owner,
    );
    // Ahead of its job, so that the sample conversations find it ready.
    const outcome = await indexSource(scope, source);
    if (outcome) await at(THREE_WEEKS, outcome);
    sourceIds.push(source.id);
  }
  const instructions =
    'Be warm and brief. Never promise a delivery date or a refund that the policies do not.';
  await at(
    THREE_WEEKS,
    (tx) => createAssistant(tx, { name: 'Fern', instructions, sourceIds, channelIds: [channelId] }),
    owner,
  );
}
