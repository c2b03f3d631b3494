import type { TextInput } from 'react-native';
import type { Selection } from '../utils/editing';

/** On the web, a text input's ref is its element. */
const elementOf = (input: TextInput) => input as unknown as HTMLTextAreaElement;

export function readSelection(input: TextInput, reported: Selection | undefined): Selection | undefined {
  return reported && { start: elementOf(input).selectionStart, end: elementOf(input).selectionEnd };
}

export function setCursor(input: TextInput, at: number): void {
  const element = elementOf(input);
  element.setSelectionRange(at, at);
  if (at === element.value.length) element.scrollTop = element.scrollHeight;
}
