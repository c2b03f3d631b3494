import { setStringAsync } from 'expo-clipboard';
import { showError, showToast } from '../stores/feedback';

export function copyText(text: string): void {
  setStringAsync(text).then((isCopied) => {
    showToast(
      isCopied ? { text: 'Copied' } : { text: 'Not copied. Select the text instead.', isError: true },
    );
  }, showError);
}
