export function ReminderSettingsSection() {
  return null;
}
