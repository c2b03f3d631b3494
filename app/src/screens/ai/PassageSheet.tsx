import { knowledgeApi, knowledgeSourceUpdated, savedReplyUpdated, type Citation } from '@support/domain';
import { Loaded, Section, Sheet, Skeleton, Text } from '../../components/ui';
import { useRead } from '../../hooks/useServerData';

interface PassageSheetProps {
  citation: Citation;
  onClose(): void;
}

export function PassageSheet({ citation: { passageId, title, heading }, onClose }: PassageSheetProps) {
  const refreshOn = [knowledgeSourceUpdated, savedReplyUpdated];
  const passage = useRead(knowledgeApi.passage, { params: { id: passageId } }, { refreshOn });
  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded from={passage} skeleton={<Skeleton rows={1} />}>
        {({ text }) => (
          <Section title={heading ?? undefined}>
            <Text selectable>{text}</Text>
          </Section>
        )}
      </Loaded>
    </Sheet>
  );
}
