import { DISTINCT_SALTS } from '../../medications/matching/nameVocabulary';

const SALT_NOTE_PATTERN = / ?\(as ([a-z ]+)\)/gi;

/**
 * Removes notes such as "(as oxalate)", which can occur inside a strength. A salt that makes a
 * different product moves behind its ingredient.
 */
export function removeSaltNotes(description: string): string {
  const salts = [...description.matchAll(SALT_NOTE_PATTERN)].map(([, salt = '']) => salt);
  return description.replace(SALT_NOTE_PATTERN, '').replace(/[a-z]+/gi, word => {
    const distinctSalts = DISTINCT_SALTS.get(word.toLowerCase());
    const salt = salts.find(candidate => distinctSalts?.includes(candidate.toLowerCase()));
    return salt ? `${word} ${salt}` : word;
  });
}
