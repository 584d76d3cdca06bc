import {
  IconFill,
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, type ColorName} from '../helpers/theme';

/** The Ant Design outline icons, and solid playback symbols. */
export type IconName = OutlineGlyphMapType | 'play';

type Props = {name: IconName; size?: number; color?: ColorName};

export function Icon({name, size = 22, color = 'text'}: Props): ReactElement {
  if (name === 'pause') {
    const barStyle = {
      width: size * 0.18,
      height: size * 0.72,
      backgroundColor: colors[color],
    };
    return (
      <View
        aria-hidden
        style={[styles.pause, {width: size, height: size, gap: size * 0.18}]}>
        <View style={[styles.bar, barStyle]} />
        <View style={[styles.bar, barStyle]} />
      </View>
    );
  }
  const glyphProps = {
    'aria-hidden': true,
    allowFontScaling: false,
    selectable: false,
    size,
    color: colors[color],
  };
  return name === 'play' ? (
    <IconFill name="caret-right" {...glyphProps} />
  ) : (
    <IconOutline name={name} {...glyphProps} />
  );
}

const styles = StyleSheet.create({
  pause: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  bar: {borderRadius: 1},
});
