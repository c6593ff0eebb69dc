// TODO(autosend): build this screen.
export function UploadQueueScreen() {
  return null;
}
