export function DataSettingsSection() {
  return null;
}
