export function JoinHomeScreen() {
  return null;
}
