import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectIsLutLocked,
  selectLutId,
  selectLutIntensity,
} from '../../store/lut/selectors';
import {setLutIntensity} from '../../store/lut/thunks';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {messages} from './messages';
import {SliderRow} from './SliderRow';

type Props = {/** A control after the slider. */ children?: ReactNode};

const INTENSITY_RANGE = {min: 0, max: 1};

/** The intensity slider, or the reason why the look cannot be adjusted. */
export function IntensityControl({children}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const hasLut = useAppSelector(selectLutId) !== null;
  const intensity = useAppSelector(selectLutIntensity);
  const isLocked = useAppSelector(selectIsLutLocked);
  if (isLocked || !hasLut) {
    return (
      <View style={[styles.row, styles.notice]}>
        {isLocked && <Icon name="lock" size={14} color="textSecondary" />}
        <AppText
          variant="caption"
          color="textSecondary"
          isCompact
          numberOfLines={2}>
          {intl.formatMessage(
            isLocked ? messages.lockedNotice : messages.noneNotice,
          )}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.slider}>
        <SliderRow
          label={intl.formatMessage(messages.intensity)}
          value={intensity}
          valueText={`${Math.round(intensity * 100)}%`}
          range={INTENSITY_RANGE}
          step={0.01}
          accessibilityStep={0.1}
          onChange={value => dispatch(setLutIntensity(value))}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  notice: {justifyContent: 'center', gap: 6},
  slider: {flex: 1, paddingHorizontal: spacing.xs},
});
