import { Buffer } from 'buffer';

import { isAllowedLink } from '../../domain/importing/allowedLinks';
import { MAX_PAGE_BYTES } from '../../domain/limits';
import { ScriptPageError, type ScriptPageService } from '../ScriptPageService';

const FETCH_TIMEOUT_MS = 15_000;

type ScriptPageOptions = { isLinkAllowed?: (link: string) => boolean; timeoutMs?: number };

function assertPageSize(byteCount: number): void {
  if (byteCount > MAX_PAGE_BYTES) {
    throw new ScriptPageError(
      'pageTooLarge',
      `page must be at most ${MAX_PAGE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

/** A link holds the script's code, so no error message contains it. */
export function createScriptPageService({
  isLinkAllowed = isAllowedLink,
  timeoutMs = FETCH_TIMEOUT_MS,
}: ScriptPageOptions = {}): ScriptPageService {
  async function requestPage(link: string, signal: AbortSignal): Promise<string> {
    const response = await fetch(link, {
      credentials: 'omit',
      // React Native's `cache` option only alters the URL. The native projects turn the cache off.
      headers: { Accept: 'text/html', 'Cache-Control': 'no-store' },
      signal,
    });
    // React Native ignores the `redirect` option, so the native projects block a redirect to another
    // host. Android then returns the 3xx response, and iOS an empty response with the blocked URL.
    const isRedirect = response.status >= 300 && response.status < 400;
    if (isRedirect || !isLinkAllowed(response.url)) {
      throw new ScriptPageError('hostNotAllowed', 'link redirects to a host that is not allowed');
    }
    if (!response.ok) {
      throw new ScriptPageError('httpStatus', `status must be 2xx, received ${response.status}`);
    }
    assertPageSize(Number(response.headers.get('Content-Length')));
    const html = await response.text();
    assertPageSize(Buffer.byteLength(html));
    return html;
  }

  return {
    async fetchPage(link) {
      if (!isLinkAllowed(link)) {
        throw new ScriptPageError('hostNotAllowed', 'link is not on an allowed host');
      }
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        return await requestPage(link, controller.signal);
      } catch (error) {
        if (error instanceof ScriptPageError) {
          throw error;
        }
        throw controller.signal.aborted
          ? new ScriptPageError('timeout', `request did not complete within ${timeoutMs} ms`)
          : new ScriptPageError('network', 'request failed before a complete response');
      } finally {
        clearTimeout(timer);
        // Releases the connection of a response whose body was not read.
        controller.abort();
      }
    },
  };
}
