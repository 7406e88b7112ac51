/** Both methods resolve when the sheet closes, whether the user shared or cancelled. */
export interface ShareSheetService {
  /** False if the sheet reports only that an app was chosen, in which the user may still cancel. */
  readonly isDeliveryReported: boolean;
  shareText(title: string, text: string): Promise<void>;
  /** Resolves with false if the user chose no destination. */
  shareFiles(title: string, paths: string[]): Promise<boolean>;
}
