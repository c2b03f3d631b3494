import { showToast } from '../stores/feedback';

/** A page cannot open the browser's settings, so it says where they are. */
export function openSystemSettings(): void {
  showToast({
    text: 'Select the icon before the address in your browser, allow the permission, then reload.',
    action: { label: 'Reload', onPress: () => window.location.reload() },
  });
}
