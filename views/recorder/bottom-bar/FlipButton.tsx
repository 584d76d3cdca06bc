import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {selectCaptureMode} from '../../../store/camera/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {settingsChanged} from '../../../store/settings';
import {messages} from '../messages';
import {UprightButton} from '../UprightButton';

export function FlipButton(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectCaptureMode);
  const lastCamera = useAppSelector(state => state.settings.lastCamera);
  const isSwapped = useAppSelector(state => state.settings.isFrontBackSwapped);
  if (mode === 'dualRear') {
    return null;
  }
  const isSingle = mode === 'single';
  const otherCamera = lastCamera === 'front' ? 'back' : 'front';
  return (
    <UprightButton
      icon="sync"
      label={intl.formatMessage(
        isSingle ? messages.flipCamera : messages.swapCameras,
      )}
      background="surfaceRaised"
      onPress={() =>
        dispatch(
          settingsChanged(
            isSingle
              ? {lastCamera: otherCamera}
              : {isFrontBackSwapped: !isSwapped},
          ),
        )
      }
    />
  );
}
