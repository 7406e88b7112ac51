export interface BrightnessService {
  maximizeBrightness(): Promise<void>;
  /** Does nothing unless the brightness is maximized. */
  restoreBrightness(): Promise<void>;
}
