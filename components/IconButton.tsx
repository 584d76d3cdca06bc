import type {ReactElement} from 'react';
import {StyleSheet, View, type PressableProps} from 'react-native';
import {colors, MIN_TOUCH_SIZE, radii, type ColorName} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export type IconButtonProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> & {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Fills a circle behind the icon. */
  background?: ColorName;
  /** The diameter of the circle. The touch target is never smaller than `MIN_TOUCH_SIZE`. */
  size?: number;
};

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  size = MIN_TOUCH_SIZE,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.target}
      {...pressableProps}>
      <View
        style={[
          styles.circle,
          {width: size, height: size},
          background && {backgroundColor: colors[background]},
        ]}>
        <Icon name={icon} color={color} size={Math.round(size / 2)} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
