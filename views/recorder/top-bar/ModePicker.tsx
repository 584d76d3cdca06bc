import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {messages as commonMessages} from '../../../components/messages';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {isModeSupported} from '../../../domain/format/deviceCapabilities';
import {CAPTURE_MODES} from '../../../domain/format/types';
import {modeMessages} from '../../../helpers/formatMessages';
import {joinDetails} from '../../../helpers/formatters';
import {COMPACT_MAX_FONT_SCALE, spacing} from '../../../helpers/theme';
import {
  selectCapabilities,
  selectCaptureMode,
} from '../../../store/camera/selectors';
import {chooseMode} from '../../../store/camera/session';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {messages} from '../messages';

/** During a take it is invisible but keeps its height, so that the picture does not move. */
export function ModePicker(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const capabilities = useAppSelector(selectCapabilities);
  const mode = useAppSelector(selectCaptureMode);
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const reason = intl.formatMessage(commonMessages.unsupported);
  const segments = CAPTURE_MODES.map(value => ({
    value,
    label: intl.formatMessage(modeMessages[value]),
    disabledReason:
      capabilities && !isModeSupported(capabilities, value)
        ? reason
        : undefined,
  }));
  const [firstUnsupported, secondUnsupported] = segments.filter(
    segment => segment.disabledReason,
  );
  return (
    <View
      aria-hidden={isTakeActive}
      style={[styles.picker, isTakeActive && styles.hidden]}>
      <SegmentedControl
        label={intl.formatMessage(messages.mode)}
        segments={segments}
        value={mode}
        onSelect={value => dispatch(chooseMode(value))}
        background="surfaceRaised"
      />
      {firstUnsupported && (
        <AppText
          variant="label"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.reason}>
          {joinDetails(
            secondUnsupported
              ? intl.formatMessage(messages.dualModes)
              : firstUnsupported.label,
            reason,
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    minWidth: 296,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  hidden: {opacity: 0, pointerEvents: 'none'},
  reason: {fontWeight: '400'},
});
