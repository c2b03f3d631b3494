import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { leads, type LeadStage } from '@support/domain';
import { LeadRow } from '../../components/leads/LeadRow';
import { STAGE_CHOICES } from '../../components/leads/stages';
import { Chips, IconButton, nothingFound, RecordList, SearchField } from '../../components/ui';
import { useSearch } from '../../hooks/useSearch';
import { useList } from '../../hooks/useServerData';
import { Page } from '../shell/Page';

type Chip = LeadStage | 'all';

const CHIPS = [{ value: 'all', label: 'All' } as const, ...STAGE_CHOICES];

export function LeadsScreen() {
  const navigation = useNavigation();
  const [chip, setChip] = useState<Chip>('all');
  const stage = chip === 'all' ? undefined : chip;
  const { q, field } = useSearch();
  const list = useList(leads, { stage, q });
  const create = { label: 'New lead', onPress: () => navigation.navigate('NewLead', stage && { stage }) };

  return (
    <Page title="Leads" actions={<IconButton icon="add" {...create} />}>
      <SearchField label="Search leads" {...field} />
      <Chips<Chip> label="Stage" choices={CHIPS} value={chip} onChange={setChip} />
      <RecordList
        list={list}
        listKey={chip}
        empty={
          q
            ? nothingFound(q)
            : {
                icon: 'person-add-outline',
                title: stage ? `No ${stage} leads` : 'No leads yet',
                hint: 'Keep track of people who may buy, and convert a lead when you want to write to them.',
                action: create,
              }
        }
        renderItem={({ item }) => (
          <LeadRow lead={item} onPress={() => navigation.navigate('Lead', { id: item.id })} />
        )}
      />
    </Page>
  );
}
