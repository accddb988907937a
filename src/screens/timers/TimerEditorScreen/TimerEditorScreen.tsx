export function TimerEditorScreen() {
  return null;
}
