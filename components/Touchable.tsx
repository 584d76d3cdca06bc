import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/**
 * A button that dims while it is pressed or disabled. A busy one stays readable, because its label is the status.
 * With `aria-disabled` in place of `disabled`, it is announced as disabled and still calls `onPress`.
 */
export function Touchable({
  style,
  children,
  // Never undefined, because Android enables a view again only on an explicit false.
  'aria-disabled': isUnavailable = false,
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      aria-disabled={isUnavailable}
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled &&
          !pressableProps['aria-busy'] &&
          styles.disabled,
      ]}>
      {children}
      {/* On Android only the children of a disabled view receive touches. */}
      {isUnavailable && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
