import type {ScreenName} from '../services/Navigator';

/** A `sheet` is a transparent modal that draws its own scrim and panel. */
export type Presentation = 'stack' | 'modal' | 'sheet';

export const presentations: Record<ScreenName, Presentation> = {
  Home: 'stack',
  Settings: 'stack',
  Paywall: 'modal',
  Player: 'modal',
  LatestTake: 'sheet',
  UnsavedTakes: 'sheet',
  Recovery: 'sheet',
  LutImport: 'sheet',
};
