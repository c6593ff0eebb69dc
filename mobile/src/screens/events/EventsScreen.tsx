// TODO(events): build this screen.
export function EventsScreen() {
  return null;
}
