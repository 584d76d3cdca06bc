import type {Settings} from '../../domain/settings';
import type {Route} from '../../services/Navigator';
import {openScreen} from '../../store/navigation';
import {settingsChanged} from '../../store/settings';
import type {AppStore} from '../../store/store';
import type {PreviewServices} from './createPreviewServices';

/** The stand-ins and the store, for screenshot states, browser tests and the browser console. */
export type PreviewHandle = PreviewServices & {
  store: AppStore;
  openScreen(route: Route): Promise<void>;
  changeSettings(settings: Partial<Settings>): void;
};

declare global {
  interface Window {
    preview: PreviewHandle;
  }
}

export function createPreviewHandle(
  services: PreviewServices,
  store: AppStore,
): PreviewHandle {
  return {
    ...services,
    store,
    openScreen: route => store.dispatch(openScreen(route)),
    changeSettings(settings) {
      store.dispatch(settingsChanged(settings));
    },
  };
}
