import type {ProFeature} from '../domain/entitlement/tierRules';
import type {ClipOrientation} from '../domain/format/types';

type NoParams = Record<never, never>;

/** The props of each screen. `Home` is the root: the Permissions gate or the Recorder. */
export type ScreenParams = {
  Home: NoParams;
  Settings: NoParams;
  Paywall: {feature: ProFeature | null};
  LatestTake: {takeId: string | null};
  Player: {takeId: string; orientation: ClipOrientation};
  UnsavedTakes: NoParams;
  Recovery: NoParams;
  LutImport: NoParams;
};

export type ScreenName = keyof ScreenParams;

export type Route = {
  [Name in ScreenName]: {name: Name; params: ScreenParams[Name]};
}[ScreenName];

/** A screen is open at most once, so its name identifies it. */
export interface Navigator {
  openScreen(route: Route): Promise<void>;
  closeScreen(name: ScreenName): Promise<void>;
}
