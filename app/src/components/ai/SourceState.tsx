import type { ComponentProps } from 'react';
import type { KnowledgeSource } from '@support/domain';
import { Badge } from '../ui';

const BADGES: Record<KnowledgeSource['state'], ComponentProps<typeof Badge>> = {
  indexing: { label: 'Indexing', icon: 'time-outline' },
  ready: { label: 'Ready', tone: 'sage', icon: 'checkmark' },
  failed: { label: 'Failed', tone: 'rust', icon: 'alert-circle-outline' },
};

export function SourceState({ state }: Pick<KnowledgeSource, 'state'>) {
  return <Badge {...BADGES[state]} />;
}
