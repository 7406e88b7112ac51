/** "Mu" for "Mum" and "MB" for "Margaret B". One letter would not tell "Me" from "Mum". */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  // Destructuring iterates code points, so an emoji is not split in half.
  const [firstLetter = '', secondLetter = ''] = words[0] ?? '';
  const lastInitial = words
    .slice(1)
    .at(-1)
    ?.match(/[\p{L}\d]/u)?.[0];
  return firstLetter.toUpperCase() + (lastInitial?.toUpperCase() ?? secondLetter);
}
