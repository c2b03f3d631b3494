/** The system's notification centre. `centre` is for tests, and outlives a cold start. */
export const centre = (globalThis.notificationCentre ??= {
  isAllowed: true,
  shown: [],
  lastResponse: null,
  listeners: new Set(),
  tap(request) {
    this.lastResponse = { notification: { request } };
    const response = this.lastResponse;
    for (const listener of [...this.listeners]) listener(response);
  },
});

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ granted: centre.isAllowed, canAskAgain: false });
export const requestPermissionsAsync = getPermissionsAsync;
export const scheduleNotificationAsync = async ({ content }) =>
  centre.shown.push({ identifier: String(centre.shown.length), content });
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
}
