export function HomeSettingsScreen() {
  return null;
}
