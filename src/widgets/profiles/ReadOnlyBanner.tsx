export function ReadOnlyBanner() {
  return null;
}
