import type {NumericRange} from 'bothways-recorder';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../../helpers/theme';

type Props = {
  currentTick: number;
  tickRange: NumericRange;
  ticksPerDetent: number;
  isActive: boolean;
};

export const TICK_SPACING = 9;

export function RulerTicks({
  currentTick,
  tickRange,
  ticksPerDetent,
  isActive,
}: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const ticksPerSide = width / 2 / TICK_SPACING;
  const firstTick = Math.ceil(
    Math.max(currentTick - ticksPerSide, tickRange.min),
  );
  const lastTick = Math.floor(
    Math.min(currentTick + ticksPerSide, tickRange.max),
  );
  const ticks = Array.from(
    {length: width > 0 ? lastTick - firstTick + 1 : 0},
    (_, index) => firstTick + index,
  );
  return (
    <View
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      style={styles.ticks}>
      {ticks.map(tick => (
        <View
          key={tick}
          style={[
            styles.tick,
            tick % ticksPerDetent === 0 && styles.detent,
            {
              opacity: 1 - ((tick - currentTick) / ticksPerSide) ** 2,
              transform: [{translateX: (tick - currentTick) * TICK_SPACING}],
            },
          ]}
        />
      ))}
      <View style={[styles.needle, isActive && styles.activeNeedle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ticks: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tick: {
    position: 'absolute',
    width: 1.5,
    height: 10,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
  detent: {height: 20, backgroundColor: colors.text},
  needle: {
    width: 3,
    height: 32,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  activeNeedle: {backgroundColor: colors.accent},
});
