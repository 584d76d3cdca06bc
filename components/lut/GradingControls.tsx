import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {
  GRADING_CONTROLS,
  GRADING_RANGE,
  isGradingNeutral,
  NEUTRAL_GRADING,
  type GradingControl,
} from '../../domain/lut/grading';
import {spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectGrading} from '../../store/lut/selectors';
import {setGrading} from '../../store/lut/thunks';
import {Button} from '../Button';
import {gradingMessages, messages} from './messages';
import {SliderRow} from './SliderRow';

const LABEL_WIDTH = 82;

function formatGradingValue(value: number): string {
  const percent = Math.round(value * 100);
  return percent > 0 ? `+${percent}` : String(percent).replace('-', '−');
}

/** Stores its value on release, because each stored value builds and sends a whole table. */
function GradingSlider({control}: {control: GradingControl}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const storedValue = useAppSelector(state => selectGrading(state)[control]);
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const value = draggedValue ?? storedValue;
  return (
    <SliderRow
      label={intl.formatMessage(gradingMessages[control])}
      labelWidth={LABEL_WIDTH}
      value={value}
      valueText={formatGradingValue(value)}
      valueColor={value === 0 ? 'text' : 'accent'}
      range={GRADING_RANGE}
      origin={0}
      step={0.05}
      accessibilityStep={0.1}
      onChange={setDraggedValue}
      onRelease={releasedValue => {
        dispatch(setGrading({[control]: releasedValue}));
        setDraggedValue(null);
      }}
    />
  );
}

export function GradingControls({onBack}: {onBack(): void}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isNeutral = isGradingNeutral(useAppSelector(selectGrading));
  return (
    <View>
      <View style={styles.header}>
        <Button
          label={intl.formatMessage(messages.luts)}
          icon="left"
          variant="secondary"
          isSmall
          onPress={onBack}
        />
        <Button
          label={intl.formatMessage(messages.reset)}
          variant="secondary"
          isSmall
          isDisabled={isNeutral}
          onPress={() => dispatch(setGrading(NEUTRAL_GRADING))}
        />
      </View>
      <View style={styles.sliders}>
        {GRADING_CONTROLS.map(control => (
          <GradingSlider key={control} control={control} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  sliders: {paddingHorizontal: spacing.xs},
});
