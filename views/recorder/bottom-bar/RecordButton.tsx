import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {Touchable} from '../../../components/Touchable';
import {colors, motion, radii} from '../../../helpers/theme';
import {selectSessionStatus} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {messages} from '../messages';

type Props = {isCountingDown: boolean; onPress(): void};

const RING_SIZE = 76;
const DISC_SIZE = 60;
const STOP_SCALE = 0.5;
const STOP_RADIUS = 14;

export function RecordButton({isCountingDown, onPress}: Props): ReactElement {
  const intl = useIntl();
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const isSessionRunning = useAppSelector(
    state => selectSessionStatus(state) === 'running',
  );
  const isSquare = isTakeActive || isCountingDown;
  const discStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isSquare ? STOP_RADIUS : DISC_SIZE / 2, motion),
    transform: [{scale: withTiming(isSquare ? STOP_SCALE : 1, motion)}],
  }));
  const idleMessage = isCountingDown
    ? messages.cancelCountdown
    : messages.record;
  return (
    <Touchable
      aria-label={intl.formatMessage(
        isTakeActive ? messages.stop : idleMessage,
      )}
      disabled={!isSquare && !isSessionRunning}
      onPress={() => onPress()}
      style={styles.ring}>
      <Animated.View
        style={[styles.disc, isCountingDown && styles.countdownDisc, discStyle]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: colors.text,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    backgroundColor: colors.recording,
  },
  countdownDisc: {backgroundColor: colors.text},
});
