import { Alert, Platform } from 'react-native';
import { create } from 'zustand';
import { messageOf } from '../api/errors';

export interface ToastContent {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export interface Question {
  title: string;
  message: string;
  /** Names what happens, as in "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
}

interface Feedback {
  toast: ToastContent | null;
  question: (Question & { answer(isConfirmed: boolean): void }) | null;
}

export const useFeedback = create<Feedback>(() => ({ toast: null, question: null }));

export const showToast = (toast: ToastContent | null): void => useFeedback.setState({ toast });
export const showError = (error: unknown): void => showToast({ text: messageOf(error), isError: true });

/** Asks with the system's alert on a phone, and with the app's own dialog on the web, which has none. */
export function askFirst(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === 'web') {
      const answer = (isConfirmed: boolean) => {
        useFeedback.setState({ question: null });
        resolve(isConfirmed);
      };
      useFeedback.setState({ question: { ...question, answer } });
    } else {
      Alert.alert(question.title, question.message, [
        { text: question.cancelLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: question.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ]);
    }
  });
}
