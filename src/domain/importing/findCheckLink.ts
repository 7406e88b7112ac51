import { isScriptToken } from './scriptToken';
import type { ScriptDetails } from '../scripts/script';

/** The address that eRx's own messages give for a token. */
const TOKEN_LINK_PREFIX = 'https://ausscripts.erx.com.au/scripts/';

/** Returns the page that gives the status of a saved code, or null if the code is no eScript token. */
export function findCheckLink({ code, link, isPaperRepeat }: ScriptDetails): string | null {
  if (code === null || isPaperRepeat) {
    return null;
  }
  return link ?? (isScriptToken(code) ? TOKEN_LINK_PREFIX + code : null);
}
