import type { TextInput } from 'react-native';
import type { Selection } from '../utils/editing';

/** A phone reports every move of the cursor, so the last report is current. */
export const readSelection = (_input: TextInput, reported: Selection | undefined): Selection | undefined =>
  reported;

export const setCursor = (input: TextInput, at: number): void => input.setSelection(at, at);
