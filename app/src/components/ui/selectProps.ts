import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Choice } from './Chips';

export interface SelectProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** What shows while the picker is closed. */
  children: ReactNode;
}
