// React Native's `URL` misreads the host of a link with `@` in its path, so a pattern checks it.
const ALLOWED_LINK_PATTERN = /^https:\/\/([a-z0-9-]+\.)*erx\.com\.au(:443)?([/?#]|$)/i;

/** True for an https link on erx.com.au or a subdomain: the only links that the app requests. */
export function isAllowedLink(link: string): boolean {
  return ALLOWED_LINK_PATTERN.test(link);
}
