import type {DeviceOrientation, Rect} from 'bothways-recorder';
import type {ReactElement} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {AppText} from '../../../components/AppText';
import {
  isSideways,
  PORTRAIT_SAFE_ZONE,
  transposeSize,
} from '../../../domain/format/geometry';
import type {ClipOrientation, ClipPlan} from '../../../domain/format/types';
import {joinDetails} from '../../../helpers/formatters';
import {colors, radii, spacing} from '../../../helpers/theme';
import watermarkImage from '../../../modules/recorder/assets/watermark.png';
import {useAppSelector} from '../../../store/hooks';
import {UPRIGHT_ROTATIONS} from '../Upright';
import {scaleRect, toAbsoluteStyle} from './layout';

type Props = {
  clip: ClipPlan;
  /** The clip's area, in the points of the viewfinder. */
  frame: Rect;
  deviceOrientation: DeviceOrientation;
  cameraName?: string;
  /** Marks the camera that the manual controls apply to. */
  isSelected?: boolean;
  style: StyleProp<ViewStyle>;
};

const ASPECT_LABELS: Record<ClipOrientation, string> = {
  portrait: '9:16',
  landscape: '16:9',
};

/** The label, the guides and the watermark of one clip, upright as in its file. Only the watermark is recorded. */
export function ClipOverlay({
  clip,
  frame,
  deviceOrientation,
  cameraName,
  isSelected,
  style,
}: Props): ReactElement {
  const isThirdsGridVisible = useAppSelector(
    state => state.settings.isThirdsGridVisible,
  );
  const isSafeZoneVisible = useAppSelector(
    state => state.settings.isSafeZoneVisible,
  );
  const {width, height} = isSideways(deviceOrientation)
    ? transposeSize(frame)
    : frame;
  const output: Rect = {x: 0, y: 0, width, height};
  const centeredOutput = {
    ...output,
    x: (frame.width - width) / 2,
    y: (frame.height - height) / 2,
  };
  const aspectLabel = ASPECT_LABELS[clip.orientation];
  return (
    <View style={[toAbsoluteStyle(frame), styles.overlay, style]}>
      <View
        style={[
          toAbsoluteStyle(centeredOutput),
          {transform: [{rotate: UPRIGHT_ROTATIONS[deviceOrientation]}]},
        ]}>
        {isThirdsGridVisible && (
          <View testID="thirds" style={StyleSheet.absoluteFill}>
            <View style={[styles.thirds, styles.thirdsColumn]} />
            <View style={[styles.thirds, styles.thirdsRow]} />
          </View>
        )}
        {isSafeZoneVisible && clip.orientation === 'portrait' && (
          <View
            testID="safe-zone"
            style={[
              styles.safeZone,
              toAbsoluteStyle(scaleRect(PORTRAIT_SAFE_ZONE, output)),
            ]}
          />
        )}
        {clip.watermark && (
          <View
            testID="watermark"
            style={toAbsoluteStyle(scaleRect(clip.watermark, output))}>
            <Image source={watermarkImage} style={styles.watermark} />
          </View>
        )}
        <View style={styles.label}>
          {isSelected && <View style={styles.selectionDot} />}
          <AppText variant="label" isCompact>
            {cameraName ? joinDetails(aspectLabel, cameraName) : aspectLabel}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none'},
  thirds: {position: 'absolute', borderColor: colors.guide, opacity: 0.55},
  thirdsColumn: {
    top: 0,
    bottom: 0,
    left: '33.33%',
    right: '33.33%',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
  thirdsRow: {
    left: 0,
    right: 0,
    top: '33.33%',
    bottom: '33.33%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  safeZone: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.guide,
    borderRadius: 6,
  },
  watermark: {width: '100%', height: '100%'},
  label: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.label,
    backgroundColor: colors.overlay,
  },
  selectionDot: {
    width: 6,
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
