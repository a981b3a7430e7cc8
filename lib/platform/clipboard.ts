export interface Clipboard {
  /** Returns an empty string if the clipboard holds no text. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
