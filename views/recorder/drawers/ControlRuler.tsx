import {useRef, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {getAdjustableProps} from '../../../components/adjustable';
import {Button} from '../../../components/Button';
import {
  clampToRange,
  CONTROL_SCALES,
  countDetents,
  getControlRange,
} from '../../../domain/controls';
import type {ManualControl} from '../../../domain/entitlement/tierRules';
import {useServices} from '../../../helpers/servicesContext';
import {MIN_TOUCH_SIZE} from '../../../helpers/theme';
import {
  selectControlValue,
  selectSelectedCamera,
} from '../../../store/controls/selectors';
import {AUTOMATIC_VALUES, valuesChanged} from '../../../store/controls/slice';
import {setControlValue} from '../../../store/controls/thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {controlMessages, messages} from '../messages';
import {formatControlValue} from './formatControlValue';
import {RulerTicks, TICK_SPACING} from './RulerTicks';

const TICKS_PER_ACCESSIBILITY_STEP = 2;

/** The Auto button and the ruler, which slides under a fixed needle. */
export function ControlRuler({
  control,
}: {
  control: ManualControl;
}): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const camera = useAppSelector(selectSelectedCamera);
  const value = useAppSelector(state => selectControlValue(state, control));
  // Unrounded, so that a slow drag accumulates.
  const dragTick = useRef(0);
  const range = camera && getControlRange(camera, control);
  if (!range) {
    return null;
  }
  const scale = CONTROL_SCALES[control];
  const tickRange = {
    min: scale.toTick(range.min),
    max: scale.toTick(range.max),
  };
  const currentTick = scale.toTick(
    value ?? clampToRange(scale.initialValue, range),
  );
  const automaticValue = AUTOMATIC_VALUES[control];

  function moveRuler(fromTick: number, tickCount: number): void {
    dragTick.current = clampToRange(fromTick + tickCount, tickRange);
    if (
      countDetents(scale, fromTick) !== countDetents(scale, dragTick.current)
    ) {
      haptics.playLightImpact();
    }
    dispatch(setControlValue(control, scale.fromTick(dragTick.current)));
  }

  const drag = Gesture.Pan()
    .withTestId('ruler')
    .runOnJS(true)
    .minDistance(2)
    .onStart(() => {
      dragTick.current = currentTick;
    })
    .onChange(({changeX}) =>
      moveRuler(dragTick.current, -changeX / TICK_SPACING),
    );

  return (
    <>
      <Button
        label={intl.formatMessage(
          automaticValue === null ? messages.automatic : messages.reset,
        )}
        variant="secondary"
        isSmall
        isDisabled={value === automaticValue}
        onPress={() => dispatch(valuesChanged({[control]: automaticValue}))}
        style={styles.button}
      />
      <GestureDetector gesture={drag}>
        <View
          {...getAdjustableProps(
            intl.formatMessage(controlMessages[control]),
            formatControlValue(intl, control, value),
            direction =>
              moveRuler(currentTick, direction * TICKS_PER_ACCESSIBILITY_STEP),
          )}
          style={styles.ruler}>
          <RulerTicks
            currentTick={currentTick}
            tickRange={tickRange}
            ticksPerDetent={scale.ticksPerDetent}
            isActive={value !== null}
          />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 66},
  ruler: {flex: 1, height: MIN_TOUCH_SIZE},
});
