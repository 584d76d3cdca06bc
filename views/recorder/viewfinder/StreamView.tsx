import type {Point, Rect} from 'bothways-recorder';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {ClipPlan} from '../../../domain/format/types';
import {useServices} from '../../../helpers/servicesContext';
import {colors, MAX_TAP_DISTANCE} from '../../../helpers/theme';
import {focusCamera, scaleZoom} from '../../../store/controls/thunks';
import {useAppDispatch} from '../../../store/hooks';
import {cameraMessages, messages, templates} from '../messages';
import {FocusSquare} from './FocusSquare';
import {getStreamBounds, normalizePoint, toAbsoluteStyle} from './layout';

type Props = {
  clip: Pick<ClipPlan, 'streamIndex' | 'camera'>;
  /** In the points of the viewfinder. */
  frame: Rect;
  /** The normalized part of the stream that fills `frame`. */
  visibleRect: Rect;
  style?: StyleProp<ViewStyle>;
};

const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** A live picture: tap to focus and expose, long press to lock, pinch to zoom. */
export function StreamView({
  clip: {streamIndex, camera},
  frame,
  visibleRect,
  style,
}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {CameraPreview} = useServices();
  const streamBounds = getStreamBounds(frame, visibleRect);

  function requestFocus(location: Point, shouldLock: boolean): void {
    dispatch(
      focusCamera(
        {streamIndex, point: normalizePoint(location, streamBounds)},
        {shouldLock},
      ),
    );
  }

  const tap = Gesture.Tap()
    .withTestId(`tap-${streamIndex}`)
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(location => requestFocus(location, false));
  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${streamIndex}`)
    .runOnJS(true)
    .onStart(location => requestFocus(location, true));
  const pinch = Gesture.Pinch()
    .withTestId(`pinch-${streamIndex}`)
    .runOnJS(true)
    .onChange(({scaleChange}) => dispatch(scaleZoom(streamIndex, scaleChange)));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, longPress, tap)}>
      <View
        accessible
        accessibilityRole="button"
        aria-label={intl.formatMessage(templates.preview, {
          camera: intl.formatMessage(cameraMessages[camera]),
        })}
        accessibilityHint={intl.formatMessage(messages.previewHint)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() =>
          requestFocus({x: frame.width / 2, y: frame.height / 2}, false)
        }
        style={[styles.view, toAbsoluteStyle(frame), style]}>
        <CameraPreview
          streamIndex={streamIndex}
          style={toAbsoluteStyle(streamBounds)}
        />
        <FocusSquare streamIndex={streamIndex} streamBounds={streamBounds} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: {overflow: 'hidden', backgroundColor: colors.surface},
});
