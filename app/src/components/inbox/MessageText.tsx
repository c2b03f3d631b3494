import { useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { splitLinks } from '@support/domain';
import { layout, type ColorName } from '../../theme';
import { Text, Touchable } from '../ui';

const FOLDED_LINES = 10;
const LONG_CHARACTERS = 700;
const LONG_LINES = 14;

/** On the web a real anchor, which can be focused, copied or opened in a new tab. */
const linkProps = (href: string) =>
  Platform.OS === 'web'
    ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => void Linking.openURL(href) };

export function MessageText({ text, color }: { text: string; color: ColorName }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isLong = text.length > LONG_CHARACTERS || text.split('\n', LONG_LINES + 1).length > LONG_LINES;
  return (
    <>
      <Text selectable color={color} numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
        {splitLinks(text).map((part, index) =>
          part.isLink ? (
            <Text key={index} role="link" color={color} style={styles.link} {...linkProps(part.text)}>
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )}
      </Text>
      {isLong && (
        <MessageLink
          label={isUnfolded ? 'Show less' : 'Show more'}
          color={color}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
    </>
  );
}

interface MessageLinkProps {
  label: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
}

/** A quiet action that belongs to one message. */
export function MessageLink({ label, color, ...touch }: MessageLinkProps) {
  return (
    <Touchable feedback="fade" style={styles.action} {...touch}>
      <Text variant="label" color={color} style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
  action: {
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
