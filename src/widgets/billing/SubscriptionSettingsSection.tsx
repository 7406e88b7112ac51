export function SubscriptionSettingsSection() {
  return null;
}
