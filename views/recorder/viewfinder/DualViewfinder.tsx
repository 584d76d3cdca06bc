import type {Size} from 'bothways-recorder';
import {Fragment, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {RecordingPlan} from '../../../domain/format/types';
import {colors, radii} from '../../../helpers/theme';
import {
  selectHasPerStreamControls,
  selectSelectedStreamIndex,
} from '../../../store/controls/selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {settingsChanged} from '../../../store/settings';
import {cameraMessages, messages} from '../messages';
import {UprightButton} from '../UprightButton';
import {ClipOverlay} from './ClipOverlay';
import {getDualFrames, isWideOnScreen, LAYOUT_BUTTON_GUTTER} from './layout';
import {StreamView} from './StreamView';

/** Each stream clipped to its crop, side by side or as picture in picture. */
export function DualViewfinder({
  plan,
  area,
}: {
  plan: RecordingPlan;
  area: Size;
}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const layout = useAppSelector(state => state.settings.dualLayout);
  const selectedStreamIndex = useAppSelector(state =>
    selectHasPerStreamControls(state) ? selectSelectedStreamIndex(state) : null,
  );
  const frames = getDualFrames(area, layout);
  const isSplit = layout === 'split';
  return (
    <>
      {plan.clips.map(clip => {
        const isWide = isWideOnScreen(clip);
        const frame = isWide ? frames.wide : frames.tall;
        const isInset = isWide && !isSplit;
        return (
          <Fragment key={clip.streamIndex}>
            <StreamView
              clip={clip}
              frame={frame}
              visibleRect={clip.previewCrop}
              style={[styles.rounded, isWide && styles.onTop]}
            />
            <ClipOverlay
              clip={clip}
              frame={frame}
              deviceOrientation={plan.deviceOrientation}
              cameraName={
                isInset
                  ? undefined
                  : intl.formatMessage(cameraMessages[clip.camera])
              }
              isSelected={clip.streamIndex === selectedStreamIndex}
              style={[
                styles.rounded,
                isWide && styles.onTop,
                isInset && styles.inset,
              ]}
            />
          </Fragment>
        );
      })}
      <View style={styles.layoutButton}>
        <UprightButton
          icon={isSplit ? 'block' : 'pic-center'}
          label={intl.formatMessage(
            isSplit ? messages.showPictureInPicture : messages.showSplit,
          )}
          background="surfaceRaised"
          size={40}
          onPress={() =>
            dispatch(
              settingsChanged({
                dualLayout: isSplit ? 'pictureInPicture' : 'split',
              }),
            )
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rounded: {borderRadius: radii.media},
  onTop: {zIndex: 1},
  inset: {boxShadow: `0 0 0 2px ${colors.background}`},
  layoutButton: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: LAYOUT_BUTTON_GUTTER,
    alignItems: 'center',
  },
});
