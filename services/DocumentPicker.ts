export type PickedDocument = {
  name: string;
  /** Null if the provider does not report a size. */
  sizeBytes: number | null;
  /** Rejects with `document/tooLarge`, without reading it, if the file exceeds `maxSizeBytes`. */
  readText(maxSizeBytes: number): Promise<string>;
};

export interface DocumentPicker {
  /** Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
