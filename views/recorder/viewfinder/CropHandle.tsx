import type {Rect} from 'bothways-recorder';
import {useRef, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {getAdjustableProps} from '../../../components/adjustable';
import {Icon} from '../../../components/Icon';
import {CENTERED_CROP_OFFSET} from '../../../domain/format/planRecordings';
import {colors, MIN_TOUCH_SIZE, radii} from '../../../helpers/theme';
import {selectCropOffset} from '../../../store/camera/selectors';
import {cropMoved} from '../../../store/camera/slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';

type Props = {
  cropFrame: Rect;
  /** The distance in points between the crop's top and bottom positions. */
  travel: number;
};

const ACCESSIBILITY_STEP = 0.1;
const CENTER_SNAP_DISTANCE = 6;

export function CropHandle({cropFrame, travel}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const offset = useAppSelector(selectCropOffset);
  const startOffset = useRef(offset);
  const drag = Gesture.Pan()
    .withTestId('crop-handle')
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => {
      startOffset.current = offset;
    })
    .onUpdate(({translationY}) => {
      const nextOffset = startOffset.current + translationY / travel;
      const isNearCenter =
        Math.abs(nextOffset - CENTERED_CROP_OFFSET) * travel <
        CENTER_SNAP_DISTANCE;
      dispatch(cropMoved(isNearCenter ? CENTERED_CROP_OFFSET : nextOffset));
    });
  const left = cropFrame.x + cropFrame.width - MIN_TOUCH_SIZE - 2;
  const top = cropFrame.y + (cropFrame.height - MIN_TOUCH_SIZE) / 2;
  return (
    <GestureDetector gesture={drag}>
      <View
        {...getAdjustableProps(
          intl.formatMessage(messages.cropPosition),
          `${Math.round((1 - offset) * 100)}%`,
          direction =>
            dispatch(cropMoved(offset - direction * ACCESSIBILITY_STEP)),
        )}
        style={[styles.target, {left, top}]}>
        <View style={styles.circle}>
          <Icon name="column-height" size={16} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    padding: 8,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
