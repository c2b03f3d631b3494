import { showToast } from '../stores/feedback';
import { localPush, type PushPermission, type PushService } from './localPush';

/** Browsers withhold notifications from a plain-HTTP address, and Safari on a phone has none. */
const hasNotifications = () => window.isSecureContext && 'Notification' in window;

const toPermission = (state: NotificationPermission): PushPermission =>
  state === 'default' ? 'undetermined' : state;

/** An alert always shows in the page, and as a system notification where the browser can make one. */
export const push: PushService = {
  ...localPush,
  permission: async () => (hasNotifications() ? toPermission(Notification.permission) : 'granted'),
  requestPermission: async () =>
    hasNotifications() ? toPermission(await Notification.requestPermission()) : 'granted',

  async present({ title, body, target }) {
    let notification: Notification | undefined;
    function open(): void {
      notification?.close();
      window.focus();
      localPush.fireOpen(target);
    }

    showToast({ text: `${title}: ${body}`, action: { label: 'Open order', onPress: open } });
    try {
      // With one tag, several open windows make one notification.
      notification = new Notification(title, { body, tag: target.orderId });
      notification.addEventListener('click', open);
    } catch {
      // Chrome on Android, too, makes them only from a service worker.
    }
  },
};
