export function ReminderPromptCard() {
  return null;
}
