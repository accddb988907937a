export function AddMethodScreen() {
  return null;
}
