// TODO(social): the notifications Section of Settings.
export function AlertSettings() {
  return null;
}
