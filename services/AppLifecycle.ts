export interface AppLifecycle {
  /**
   * Reports false when the app leaves the screen, and true each time it becomes
   * active again. A system overlay, such as the share sheet, does not report false.
   */
  addForegroundListener(listener: (isForeground: boolean) => void): void;
  /** Android's Back. `listener` returns true to consume the event. */
  addBackListener(listener: () => boolean): {remove(): void};
}
