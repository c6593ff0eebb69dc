// TODO(autosend): the auto-send Section of Settings.
export function AutoSendSettings() {
  return null;
}
