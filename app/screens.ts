import type {ComponentType} from 'react';
import type {ScreenName, ScreenParams} from '../services/Navigator';
import {LatestTake} from '../views/latest-take/LatestTake';
import {LutImport} from '../views/lut-import/LutImport';
import {Paywall} from '../views/paywall/Paywall';
import {Player} from '../views/player/Player';
import {Recovery} from '../views/recovery/Recovery';
import {Settings} from '../views/settings/Settings';
import {UnsavedTakes} from '../views/unsaved-takes/UnsavedTakes';
import {Home} from './Home';

type ScreenComponents = {
  [Name in ScreenName]: ComponentType<ScreenParams[Name]>;
};

export const screenComponents: ScreenComponents = {
  Home,
  Settings,
  Paywall,
  LatestTake,
  Player,
  UnsavedTakes,
  Recovery,
  LutImport,
};
