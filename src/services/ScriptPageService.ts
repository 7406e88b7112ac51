export type ScriptPageErrorCode =
  'network' | 'timeout' | 'httpStatus' | 'hostNotAllowed' | 'pageTooLarge';

export class ScriptPageError extends Error {
  override name = 'ScriptPageError';

  constructor(
    readonly code: ScriptPageErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export interface ScriptPageService {
  /** Requests `link` once and resolves with its HTML. Rejects with a `ScriptPageError`. */
  fetchPage(link: string): Promise<string>;
}
