import {useEffect} from 'react';
import {useCloseScreen, useIsTopScreen} from '../screenContext';

/** Closes the screen once it has nothing to show. A covered screen waits, so that it closes no screen above it. */
export function useAutoClose(isEmpty: boolean): void {
  const closeScreen = useCloseScreen();
  const shouldClose = useIsTopScreen() && isEmpty;
  useEffect(() => {
    if (shouldClose) {
      closeScreen();
    }
  }, [closeScreen, shouldClose]);
}
