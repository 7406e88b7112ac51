export interface ClipboardService {
  readText(): Promise<string>;
}
