export function FillDueBanner() {
  return null;
}
