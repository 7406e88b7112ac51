export function AddOptions() {
  return null;
}
