import type {AppLifecycle} from '../../services/AppLifecycle';
import type {DocumentPicker} from '../../services/DocumentPicker';
import type {KeyValueStorage} from '../../services/KeyValueStorage';
import type {Network} from '../../services/Network';
import {createEmitter} from '../createEmitter';

export type BrowserAppLifecycle = AppLifecycle & {
  emitForeground(isForeground: boolean): void;
};

export type BrowserNetwork = Network & {
  emitConnection(isOnline: boolean): void;
};

/** A hidden tab stands for the background, and Escape for Android's Back. */
export function createBrowserAppLifecycle(
  onUnconsumedBack: () => void,
): BrowserAppLifecycle {
  const foreground = createEmitter<boolean>();
  const backListeners = new Set<() => boolean>();
  // A reload hides the page too, but stands for a killed process. It runs no timer.
  document.addEventListener('visibilitychange', () =>
    setTimeout(() => foreground.emit(!document.hidden), 100),
  );
  document.addEventListener('keydown', ({key}) => {
    if (
      key === 'Escape' &&
      ![...backListeners].reverse().some(listener => listener())
    ) {
      onUnconsumedBack();
    }
  });
  return {
    emitForeground: foreground.emit,
    addForegroundListener: foreground.subscribe,
    addBackListener(listener) {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    },
  };
}

export function createBrowserNetwork(isOnline: boolean): BrowserNetwork {
  const connection = createEmitter<boolean>();
  let isConnected = isOnline;
  connection.subscribe(value => (isConnected = value));
  window.addEventListener('online', () => connection.emit(true));
  window.addEventListener('offline', () => connection.emit(false));
  return {
    emitConnection: connection.emit,
    addConnectionListener(listener) {
      connection.subscribe(listener);
      listener(isConnected);
    },
  };
}

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file
      ? {name: file.name, sizeBytes: file.size, readText: () => file.text()}
      : null;
  },
};
