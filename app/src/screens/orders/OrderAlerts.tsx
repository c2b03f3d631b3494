export function OrderAlerts() {
  return null;
}
