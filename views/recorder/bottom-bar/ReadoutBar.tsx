import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../helpers/theme';
import {AudioMeter} from './AudioMeter';
import {TimeLeft} from './TimeLeft';
import {ZoomPresets} from './ZoomPresets';

export function ReadoutBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <AudioMeter />
      </View>
      <ZoomPresets />
      <View style={styles.side}>
        <TimeLeft />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  side: {flex: 1},
});
