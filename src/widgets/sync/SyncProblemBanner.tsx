export function SyncProblemBanner() {
  return null;
}
