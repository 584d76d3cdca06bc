export interface ShareSheet {
  /** Resolves when the sheet closes, cancelled or not, which can be before the receiving app has read the files. */
  shareFiles(paths: readonly string[]): Promise<void>;
}
