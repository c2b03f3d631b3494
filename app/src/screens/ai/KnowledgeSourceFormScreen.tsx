import { useController } from 'react-hook-form';
import { knowledgeApi, knowledgeSourceInput, knowledgeSources, type KnowledgeSource } from '@support/domain';
import { FormField } from '../../components/form';
import { Chips, Loaded, SaveButton, Scroll, Section } from '../../components/ui';
import { useCommand } from '../../hooks/useCommand';
import { useSaveForm } from '../../hooks/useSaveForm';
import type { ScreenProps } from '../../navigation/params';
import { Page } from '../shell/Page';
import { useWholeSource } from './KnowledgeSourceScreen';

const KINDS = [
  { value: 'text', label: 'Text' },
  { value: 'url', label: 'URL' },
] as const;

const CONTENT_FIELDS = {
  text: {
    label: 'Text',
    multiline: true,
    hint: 'Write it as you would tell a customer. Headings, or questions with their answers, help it to be found.',
  },
  url: {
    label: 'Address',
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
    placeholder: 'https://',
    hint: 'A public page. Its readable text is fetched once, and again when you ask.',
  },
} as const;

function SourceForm({ source }: { source?: KnowledgeSource }) {
  const create = useCommand(knowledgeApi.create, knowledgeSources);
  const update = useCommand(knowledgeApi.update, knowledgeSources);
  const { control, saving } = useSaveForm({
    schema: knowledgeSourceInput,
    initial: { kind: source?.kind ?? 'text', title: source?.title ?? '', content: source?.content ?? '' },
    save: (body, changed) =>
      source ? update.run({ params: { id: source.id }, body: changed }) : create.run({ body }),
  });
  const { value: kind, onChange: handleKind } = useController({ control, name: 'kind' }).field;

  return (
    <Scroll>
      <Section>
        {!source && <Chips isInline label="Kind" choices={KINDS} value={kind} onChange={handleKind} />}
        <FormField control={control} name="title" label="Title" autoFocus={!source} />
        <FormField key={kind} control={control} name="content" {...CONTENT_FIELDS[kind]} />
        <SaveButton {...saving} />
      </Section>
    </Scroll>
  );
}

export function NewKnowledgeSourceScreen() {
  return (
    <Page title="New source">
      <SourceForm />
    </Page>
  );
}

export function EditKnowledgeSourceScreen({ route }: ScreenProps<'EditKnowledgeSource'>) {
  return (
    <Page title="Edit source">
      <Loaded from={useWholeSource(route.params.id)}>{(source) => <SourceForm source={source} />}</Loaded>
    </Page>
  );
}
