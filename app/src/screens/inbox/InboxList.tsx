import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { conversations, filterOfChip, INBOX_CHIPS, type Conversation, type InboxChip } from '@support/domain';
import { STATUS_NAMES } from '../../components/inbox/labels';
import {
  Chips,
  nothingFound,
  RecordList,
  SearchField,
  Skeleton,
  type EmptyStateProps,
} from '../../components/ui';
import { useCan, useMembership } from '../../hooks/useMembership';
import { useOverview } from '../../hooks/useOverview';
import type { Search } from '../../hooks/useSearch';
import { useList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';
import { InboxRow } from './InboxRow';

const CHIP_NAMES: Record<InboxChip, string> = { mine: 'Mine', unassigned: 'Unassigned', ...STATUS_NAMES };

const EMPTY_CHIPS: Record<InboxChip, EmptyStateProps> = {
  mine: {
    icon: 'person-outline',
    title: 'Nothing is assigned to you',
    hint: 'Look under Unassigned for who is waiting.',
  },
  unassigned: {
    icon: 'people-outline',
    title: 'Nothing is unassigned',
    hint: 'New conversations arrive here.',
  },
  open: {
    icon: 'checkmark-done-outline',
    title: 'All caught up',
    hint: 'New messages appear here as they arrive.',
  },
  pending: {
    icon: 'time-outline',
    title: 'Nothing is pending',
    hint: 'Set Pending while you wait for a customer.',
  },
  resolved: {
    icon: 'checkmark-circle-outline',
    title: 'Nothing is resolved yet',
    hint: 'Resolve a conversation when it is done.',
  },
};

interface InboxListProps {
  chip: InboxChip;
  search: Search;
  selectedId: string | undefined;
  onChip(chip: InboxChip): void;
  onOpen(id: string): void;
}

function useEmptyState(chip: InboxChip, q: string | undefined): EmptyStateProps {
  const navigation = useNavigation();
  const mayConnect = useCan()('channels.manage');
  const counts = useOverview().data?.conversations;
  if (q) return nothingFound(q);
  if (!counts || counts.open + counts.pending + counts.resolved > 0) return EMPTY_CHIPS[chip];
  return {
    icon: 'chatbubbles-outline',
    title: 'No conversations yet',
    hint: `Customers’ messages arrive here once ${mayConnect ? 'you connect' : 'a manager connects'} web chat or e-mail.`,
    action: mayConnect
      ? { label: 'Connect a channel', onPress: () => navigation.navigate('Channels') }
      : undefined,
  };
}

export function InboxList({ chip, search: { q, field }, selectedId, onChip, onOpen }: InboxListProps) {
  const memberId = useMembership((membership) => membership.memberId);
  const list = useList(conversations, q ? { q } : filterOfChip(chip, memberId));
  const counts = useOverview().data?.conversations;
  const empty = useEmptyState(chip, q);
  const scroller = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(scroller);

  const choices = INBOX_CHIPS.map((value) => ({ value, label: CHIP_NAMES[value], count: counts?.[value] }));
  return (
    <Page isArea title="Inbox">
      <SearchField label="Search all conversations" {...field} />
      {!q && <Chips label="Show" choices={choices} value={chip} onChange={onChip} />}
      <RecordList
        ref={scroller}
        list={list}
        listKey={q ?? chip}
        empty={empty}
        skeleton={<Skeleton hasAvatar />}
        renderItem={({ item }) => (
          <InboxRow
            conversation={item}
            hasStatus={Boolean(q)}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
          />
        )}
      />
    </Page>
  );
}
