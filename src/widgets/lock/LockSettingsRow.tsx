export function LockSettingsRow() {
  return null;
}
