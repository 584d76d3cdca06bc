import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {messages as commonMessages} from '../../../components/messages';
import {ProBadge} from '../../../components/ProBadge';
import {
  getLockedFeature,
  type TierOption,
} from '../../../domain/entitlement/tierRules';
import {
  selectCaptureMode,
  selectTimelapseIntervalSec,
} from '../../../store/camera/selectors';
import {timelapseToggled} from '../../../store/camera/slice';
import {requestOption} from '../../../store/entitlement/openPaywall';
import {selectIsPro} from '../../../store/entitlement/slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {messages} from '../messages';
import {UprightButton} from '../UprightButton';

export function TimelapseButton(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(selectTimelapseIntervalSec) !== null;
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const option: TierOption = {
    kind: 'timelapse',
    mode: useAppSelector(selectCaptureMode),
  };
  const isLocked =
    getLockedFeature(option, useAppSelector(selectIsPro)) !== null;
  return (
    <View>
      <UprightButton
        icon="field-time"
        label={intl.formatMessage(messages.timelapse)}
        accessibilityRole="switch"
        accessibilityHint={
          isLocked ? intl.formatMessage(commonMessages.needsPro) : undefined
        }
        aria-checked={isOn}
        color={isOn ? 'accent' : 'text'}
        disabled={isTakeActive}
        onPress={() =>
          dispatch(
            requestOption(option, () => dispatch(timelapseToggled(!isOn))),
          )
        }
      />
      {isLocked && !isTakeActive && (
        <View style={styles.badge}>
          <ProBadge />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: -1, right: -2, pointerEvents: 'none'},
});
