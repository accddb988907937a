export function UnlockMethodsScreen() {
  return null;
}
