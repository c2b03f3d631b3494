import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { excerpt } from '@support/domain';
import { radius, space } from '../../theme';
import { Badge, Button, Icon, Text, Touchable } from '../ui';
import { DraftGrounds, type DraftGroundsProps } from './DraftGrounds';
import { SuggestionLine, useDockStyles } from './SuggestionLine';

interface SuggestionCardProps extends DraftGroundsProps {
  isFolded: boolean;
  isOnline: boolean;
  onUse(): void;
  onEdit(): void;
  onDiscard(): void;
  onOtherAnswers(): void;
}

/** On a shorter screen the draft runs on with no paragraphs, to leave room for the thread. */
const ROOMY_HEIGHT = 700;

export function SuggestionCard({
  isFolded,
  isOnline,
  onUse,
  onEdit,
  onDiscard,
  onOtherAnswers,
  ...grounds
}: SuggestionCardProps) {
  const dock = useDockStyles();
  const { height } = useWindowDimensions();
  const { body, order } = grounds.draft;

  if (isFolded) {
    return (
      <SuggestionLine icon="sparkles" text={excerpt(body, 200)}>
        {order?.isVerified === false && <Badge tone="amber" label="Unverified" />}
        <Button variant="text" isCompact label="Use" onPress={onUse} />
      </SuggestionLine>
    );
  }

  const isRoomy = height >= ROOMY_HEIGHT;
  const paragraphs = isRoomy ? body.split(/\n{2,}/) : [body.replace(/\n{2,}/g, ' ')];
  return (
    <View role="group" aria-label="AI suggestion" style={dock.dock}>
      <View style={dock.line}>
        <Icon name="sparkles" size={16} color="sage" />
        <Text role="heading" aria-level={2} variant="label" color="sage" numberOfLines={1} style={dock.text}>
          AI suggestion
        </Text>
        <Touchable
          aria-label="Other answers"
          isDisabled={!isOnline}
          onPress={onOtherAnswers}
          style={styles.other}
        >
          <Text variant="label">Other answers</Text>
        </Touchable>
      </View>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        style={{ maxHeight: height * (isRoomy ? 0.22 : 0.125) }}
        contentContainerStyle={styles.draft}
      >
        {paragraphs.map((paragraph, at) => (
          <Text key={at} selectable variant="secondary">
            {paragraph}
          </Text>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <DraftGrounds {...grounds} />
        <View style={styles.actions}>
          <Button isCompact label="Use" onPress={onUse} style={styles.action} />
          <Button isCompact variant="outline" label="Edit" onPress={onEdit} style={styles.action} />
          <Button isCompact variant="text" label="Discard" isDisabled={!isOnline} onPress={onDiscard} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  other: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  draft: { gap: space.xs, paddingHorizontal: space.md },
  foot: { paddingHorizontal: space.md, paddingBottom: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, maxWidth: 140 },
});
