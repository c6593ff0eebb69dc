// TODO(autosend): the Events screen's banner, shown only while items are being sent or wait.
export function SendingBanner() {
  return null;
}
