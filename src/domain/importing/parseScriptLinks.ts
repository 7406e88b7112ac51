import { isAllowedLink } from './allowedLinks';
import type { ScriptLink } from './linkDraft';
import { normalizeText } from './normalizeText';
import { hasValidCheckCharacter, parseScriptToken } from './scriptToken';
import { groupBy } from '../collections';
import { MAX_LINK_LENGTH } from '../limits';

const WORD_SEPARATOR_PATTERN = /[^\w.:/?#@&=%+~\\-]+|:(?=[a-z])|(?=https?:\/\/)/i;
/** An email service may wrap a link as a query parameter of its own. */
const ENCODED_LINK_PATTERN = /https%3A(?:%2F|[\w.-])+/gi;
const LINK_PARTS_PATTERN = /^(?:https?:\/\/)?([^/]+)(\/.+)$/i;
const LINK_TOKEN_PATTERN = /[/=](\d[0-9A-Z]{17}(?:-\d{1,3})?)(?![0-9A-Z])/i;

function trimPunctuation(word: string): string {
  return /[a-z0-9](.*[a-z0-9=])?/i.exec(word)?.[0] ?? '';
}

function parseLink(word: string): ScriptLink | null {
  const [, host = '', path = ''] = LINK_PARTS_PATTERN.exec(word) ?? [];
  // A message app may hide the scheme, and the page is only ever requested over https.
  const link = `https://${host.toLowerCase()}${path}`;
  if (link.length > MAX_LINK_LENGTH || !isAllowedLink(link)) {
    return null;
  }
  const token = LINK_TOKEN_PATTERN.exec(path)?.[1];
  if (!token) {
    return { link, code: null };
  }
  const code = token.toUpperCase();
  const tokenIndex = link.indexOf(token);
  // This punctuation after the token belongs to the surrounding text, even with no space after it.
  const suffix = link.slice(tokenIndex + token.length).replace(/^[.&-].*/, '');
  return { link: link.slice(0, tokenIndex) + code + suffix, code };
}

function parseBareToken(text: string): ScriptLink | null {
  const code = parseScriptToken(text.slice(text.lastIndexOf(':') + 1));
  return code ? { link: null, code } : null;
}

function parseWord(word: string, nextWord = ''): ScriptLink | null {
  const scriptLink = parseLink(word);
  if (scriptLink?.code !== null) {
    return scriptLink ?? parseBareToken(word);
  }
  // An email may wrap a link before or inside its token.
  const unwrappedLink = [parseLink(word + nextWord), parseLink(`${word}/${nextWord}`)].find(
    candidate => candidate?.code && hasValidCheckCharacter(candidate.code),
  );
  return unwrappedLink ?? scriptLink;
}

/** Returns each script in a link, a bare token, or one or more whole messages, once and in order. */
export function parseScriptLinks(text: string): ScriptLink[] {
  const lines = text
    .replace(ENCODED_LINK_PATTERN, decodeURIComponent)
    .split(/[\r\n]+/)
    .map(normalizeText);
  const words = lines.join(' ').split(WORD_SEPARATOR_PATTERN).map(trimPunctuation).filter(Boolean);
  const candidates = [
    ...words.map((word, index) => parseWord(word, words[index + 1])),
    // A token typed in groups spans several words of one line.
    ...lines.map(parseBareToken),
  ].filter(candidate => candidate !== null);

  // Next to a token, an eRx link without one is the message's help or privacy link.
  const candidatesWithCode = candidates.filter(({ code }) => code !== null);
  const scriptLinks = candidatesWithCode.length > 0 ? candidatesWithCode : candidates;
  return [...groupBy(scriptLinks, ({ code, link }) => code ?? link).values()].map(
    duplicates => duplicates.find(({ link }) => link !== null) ?? duplicates[0],
  );
}
