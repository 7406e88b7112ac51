export function LinkDraftBanner() {
  return null;
}
