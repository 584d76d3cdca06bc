export interface PhotoLibrary {
  /** Copies the file and resolves with its asset id. Rejects with `photos/denied` or `photos/saveFailed`. */
  saveVideo(path: string): Promise<string>;
  /** Opens the system gallery, at `assetId` where the platform allows it. */
  openGallery(assetId: string): Promise<void>;
}
