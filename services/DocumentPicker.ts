export type PickedDocument = {
  name: string;
  /** Null if the provider does not report a size. */
  sizeBytes: number | null;
  readText(): Promise<string>;
};

export interface DocumentPicker {
  /** Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
