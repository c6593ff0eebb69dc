// TODO(faces): a ListRow in Settings that leads to FaceSettings.
export function FaceSettingsRow() {
  return null;
}
