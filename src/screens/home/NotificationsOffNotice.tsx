export function NotificationsOffNotice() {
  return null;
}
