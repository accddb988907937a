export function LockAccessScreen() {
  return null;
}
