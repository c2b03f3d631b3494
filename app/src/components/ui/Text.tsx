import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useColors, type ColorName, type TypeVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TypeVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', style, ...rest }: TextProps) {
  return <NativeText style={[typeScale[variant], { color: useColors()[color] }, style]} {...rest} />;
}
