import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, motion, radii} from '../helpers/theme';
import {messages} from './messages';
import {Row, type RowProps} from './Row';

type Props = Pick<RowProps, 'title' | 'detail' | 'isLocked'> & {
  isOn: boolean;
  isDisabled?: boolean;
  onToggle(isOn: boolean): void;
};

const THUMB_SIZE = 25;
const THUMB_TRAVEL = 19;

/** The whole row is the switch. A disabled row keeps its text readable, because `detail` gives the reason. */
export function ToggleRow({
  isOn,
  isDisabled = false,
  onToggle,
  ...rowProps
}: Props): ReactElement {
  const intl = useIntl();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, motion)}],
  }));
  return (
    <Pressable
      accessibilityRole="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={
        rowProps.isLocked
          ? intl.formatMessage(messages.needsPro)
          : rowProps.detail
      }
      disabled={isDisabled}
      onPress={() => onToggle(!isOn)}
      style={({pressed}) => pressed && styles.pressed}>
      <Row {...rowProps} isDimmed={isDisabled}>
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            isDisabled && styles.disabled,
          ]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {backgroundColor: colors.surfaceRaised},
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  trackOn: {backgroundColor: colors.accent},
  disabled: {opacity: 0.45},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
});
