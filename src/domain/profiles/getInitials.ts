/** In order of preference. The last letters come first because similar names share their start. */
function listCandidates(name: string): [string, ...string[]] {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  // Destructuring iterates code points, so an emoji is not split in half.
  const [firstLetter = '', ...otherLetters] = firstWord;
  const initial = firstLetter.toUpperCase();
  const lastInitial = otherWords.at(-1)?.match(/[\p{L}\d]/u)?.[0];
  return [
    initial + (lastInitial?.toUpperCase() ?? otherLetters[0] ?? ''),
    ...otherLetters.map(letter => initial + letter).reverse(),
  ];
}

function chooseInitials(name: string, usedInitials: ReadonlySet<string>): string {
  const candidates = listCandidates(name);
  return candidates.find(candidate => !usedInitials.has(candidate)) ?? candidates[0];
}

/**
 * "Mu" for "Mum", "MB" for "Margaret B", and "My" for "Mary" after "Margaret". Only `earlierNames`
 * affect the result, so adding a profile changes no other profile's initials.
 */
export function getInitials(name: string, earlierNames: readonly string[] = []): string {
  const usedInitials = new Set<string>();
  for (const earlierName of earlierNames) {
    usedInitials.add(chooseInitials(earlierName, usedInitials));
  }
  return chooseInitials(name, usedInitials);
}
