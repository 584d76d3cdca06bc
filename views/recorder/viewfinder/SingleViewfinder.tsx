import type {Rect, Size} from 'bothways-recorder';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {WHOLE_FRAME} from '../../../domain/format/geometry';
import type {RecordingPlan} from '../../../domain/format/types';
import {colors} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {ClipOverlay} from './ClipOverlay';
import {CropHandle} from './CropHandle';
import {fitRect, isWideOnScreen, scaleRect, toAbsoluteStyle} from './layout';
import {StreamView} from './StreamView';

/** The four corners of the stream that neither crop covers. */
function listUnrecordedRects(tall: Rect, wide: Rect): Rect[] {
  const right = tall.x + tall.width;
  const bottom = wide.y + wide.height;
  const columns = [
    {x: 0, width: tall.x},
    {x: right, width: 1 - right},
  ];
  const rows = [
    {y: 0, height: wide.y},
    {y: bottom, height: 1 - bottom},
  ];
  return columns.flatMap(column => rows.map(row => ({...column, ...row})));
}

/** One stream with both crops crossed over it. */
export function SingleViewfinder({
  plan,
  area,
}: {
  plan: RecordingPlan;
  area: Size;
}): ReactElement {
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const [portrait, landscape] = plan.clips;
  const [tall, wide] = isWideOnScreen(portrait)
    ? [landscape, portrait]
    : [portrait, landscape];
  const frame = {...fitRect(portrait.streamSize, {x: 0, y: 0, ...area}), y: 0};
  // 0 if the stream is itself 16:9 on the screen, as from a sensor that is mounted upright.
  const cropTravel = frame.height * (1 - wide.previewCrop.height);
  return (
    <>
      <StreamView clip={portrait} frame={frame} visibleRect={WHOLE_FRAME} />
      {listUnrecordedRects(tall.previewCrop, wide.previewCrop).map(
        (rect, index) => (
          <View
            key={index}
            style={[styles.unrecorded, toAbsoluteStyle(scaleRect(rect, frame))]}
          />
        ),
      )}
      {plan.clips.map(clip => (
        <ClipOverlay
          key={clip.orientation}
          clip={clip}
          frame={scaleRect(clip.previewCrop, frame)}
          deviceOrientation={plan.deviceOrientation}
          style={styles.guide}
        />
      ))}
      {!isTakeActive && cropTravel > 0 && (
        <CropHandle
          cropFrame={scaleRect(wide.previewCrop, frame)}
          travel={cropTravel}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unrecorded: {backgroundColor: colors.scrim, pointerEvents: 'none'},
  guide: {borderWidth: 1, borderColor: colors.guide},
});
