import {createSelector} from '@reduxjs/toolkit';
import {
  findFormatSupport,
  FULL_FORMAT_SUPPORT,
} from '../../domain/format/formatSupport';
import type {RootState} from '../types';
import {selectCapabilities, selectHardware} from './selectors';

/** Rules nothing out while the hardware is unknown. */
export const selectFormatSupport = createSelector([selectHardware], hardware =>
  hardware ? findFormatSupport(hardware) : FULL_FORMAT_SUPPORT,
);

export function selectHasDualMode(state: RootState): boolean {
  const capabilities = selectCapabilities(state);
  return (
    !capabilities || capabilities.multiCam || capabilities.frontBackSupported
  );
}
