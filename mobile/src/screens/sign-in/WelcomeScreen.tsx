// TODO(lead): build this screen.
export function WelcomeScreen() {
  return null;
}
