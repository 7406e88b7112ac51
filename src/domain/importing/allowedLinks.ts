import { isScriptToken } from './scriptToken';
import type { ScriptDetails } from '../scripts/script';

// React Native's `URL` misreads the host of a link with `@` in its path, so a pattern checks it.
const ALLOWED_LINK_PATTERN = /^https:\/\/([a-z0-9-]+\.)*erx\.com\.au(:443)?([/?#]|$)/i;

/** True for an https link on erx.com.au or a subdomain: the only links that the app requests. */
export function isAllowedLink(link: string): boolean {
  return ALLOWED_LINK_PATTERN.test(link);
}

/** The address that eRx's own messages give for a token. */
const TOKEN_LINK_PREFIX = 'https://ausscripts.erx.com.au/scripts/';

/** Returns the page that gives the status of a saved code, or null if the code is no eScript token. */
export function findCheckLink({ code, link, isPaperRepeat }: ScriptDetails): string | null {
  if (code === null || isPaperRepeat) {
    return null;
  }
  return link ?? (isScriptToken(code) ? TOKEN_LINK_PREFIX + code : null);
}
