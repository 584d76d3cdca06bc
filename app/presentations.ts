import type {ScreenName} from '../services/Navigator';

/** An `immersive` modal hides the status bar. A `sheet` is a transparent modal that draws its own scrim and panel. */
export type Presentation = 'stack' | 'modal' | 'immersive' | 'sheet';

export const presentations: Record<ScreenName, Presentation> = {
  Home: 'stack',
  Settings: 'stack',
  Paywall: 'modal',
  Player: 'immersive',
  LatestTake: 'sheet',
  UnsavedTakes: 'sheet',
  Recovery: 'sheet',
  LutImport: 'sheet',
};
