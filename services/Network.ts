export interface Network {
  /** Reports the current state, then each change. */
  addConnectionListener(listener: (isOnline: boolean) => void): void;
}
