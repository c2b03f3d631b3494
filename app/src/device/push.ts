import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { localPush, type PushPermission, type PushService } from './localPush';

const CHANNEL = 'orders';

/** A tap that starts the app can arrive both as the last response and as an event. */
const opened = new Set<string>();

function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
  Notifications.clearLastNotificationResponse();
  const { workspaceId, orderId } = request.content.data ?? {};
  if (opened.has(request.identifier) || typeof workspaceId !== 'string' || typeof orderId !== 'string')
    return;
  opened.add(request.identifier);
  localPush.fireOpen({ workspaceId, orderId });
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'New orders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android reports "denied" before it has ever asked, so only a refusal that cannot be asked again counts. */
function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const push: PushService = {
  register: localPush.register,
  unregister: localPush.unregister,
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async present({ title, body, target }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { ...target }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onOpen(handler) {
    const stopHearing = localPush.onOpen(handler);
    const taps = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const last = Notifications.getLastNotificationResponse();
    if (last) handleResponse(last);
    return () => {
      taps.remove();
      stopHearing();
    };
  },
};
