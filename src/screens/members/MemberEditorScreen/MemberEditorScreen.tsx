export function MemberEditorScreen() {
  return null;
}
