export function OrderAlertSetting() {
  return null;
}
