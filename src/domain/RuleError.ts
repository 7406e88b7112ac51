export type RuleErrorCode =
  | 'medicationLimit'
  | 'subscriptionRequired'
  | 'profileLimit'
  | 'readOnlyProfile'
  | 'recordMissing'
  | 'recordChanged'
  | 'codeAlreadySaved'
  | 'codeCollectedElsewhere'
  | 'codeUnusable'
  | 'scriptAlreadyDispensed'
  | 'stockBelowZero'
  | 'stockAboveLimit'
  | 'collectionAboveOwing'
  | 'openContainerFull'
  | 'strengthInUse'
  | 'onlyRecount';

/** A change that a domain rule rejects. `code` selects the message that the user sees. */
export class RuleError extends Error {
  override name = 'RuleError';

  constructor(
    readonly code: RuleErrorCode,
    message: string,
  ) {
    super(message);
  }
}
