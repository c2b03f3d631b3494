import { createContext, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A phone's sheet stays above the keyboard only for its own kind of text input, which it puts here. */
export const InputContext = createContext<{ Input: ComponentType<InputProps> }>({ Input: TextInput });
