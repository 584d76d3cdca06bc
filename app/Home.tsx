import type {ReactElement} from 'react';
import {useAppSelector} from '../store/hooks';
import {selectIsGateVisible} from '../store/permissions';
import {selectIsLaunched} from '../store/system';
import {PermissionsGate} from '../views/permissions/PermissionsGate';
import {Recorder} from '../views/recorder/Recorder';

/** One root for both screens, because replacing the root would dismiss an open Recovery sheet. */
export function Home(): ReactElement | null {
  const isLaunched = useAppSelector(selectIsLaunched);
  const isGateVisible = useAppSelector(selectIsGateVisible);
  if (!isLaunched) {
    return null;
  }
  return isGateVisible ? <PermissionsGate /> : <Recorder />;
}
