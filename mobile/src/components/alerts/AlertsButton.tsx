// TODO(social): the Events screen's bell, with the unread count; opens Alerts.
export function AlertsButton() {
  return null;
}
