export function PharmacyRunTile() {
  return null;
}
