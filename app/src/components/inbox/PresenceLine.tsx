import { StyleSheet, View } from 'react-native';
import type { Presence } from '@support/domain';
import { space } from '../../theme';
import { Icon, Text } from '../ui';

/** From what matters most to a member who is about to reply. */
const ACTIVITIES = [
  { doings: ['reply'], verb: 'typing a reply', icon: 'create-outline', color: 'amber' },
  { doings: ['note'], verb: 'typing a note', icon: 'create-outline', color: 'muted' },
  { doings: ['arrived', 'viewing'], verb: 'viewing', icon: 'eye-outline', color: 'muted' },
] as const;

export function PresenceLine({ others }: { others: Presence[] }) {
  const shown = ACTIVITIES.map((activity) => ({
    ...activity,
    names: others
      .filter(({ doing }) => activity.doings.some((one) => one === doing))
      .map(({ name }) => name.split(' ')[0]),
  })).find(({ names }) => names.length > 0);

  return (
    <View aria-live="polite" style={styles.line}>
      {shown && (
        <>
          <Icon name={shown.icon} size={14} color={shown.color} />
          <Text variant="meta" color={shown.color} numberOfLines={2} style={styles.text}>
            {`${shown.names.sort().join(', ')} ${shown.names.length === 1 ? 'is' : 'are'} ${shown.verb}`}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  text: { flexShrink: 1 },
});
