import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon, type IconName} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {colors, radii, spacing} from '../../../helpers/theme';
import {
  selectCurrentPlan,
  selectLogProfile,
  selectTimelapseIntervalSec,
} from '../../../store/camera/selectors';
import {selectIsAeAfLocked} from '../../../store/controls/selectors';
import {toggleLock} from '../../../store/controls/thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {openScreen} from '../../../store/navigation';
import {selectIsTakeActive} from '../../../store/recording/slice';
import type {DrawerName} from '../drawers/Drawer';
import {messages, templates} from '../messages';

type PillProps = {
  icon: IconName;
  label: string;
  hint: string;
  isFilled?: boolean;
  onPress(): void;
};

function Pill({icon, label, hint, isFilled, onPress}: PillProps): ReactElement {
  const color = isFilled ? 'textInverse' : 'accent';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      hitSlop={10}
      onPress={() => onPress()}
      style={[styles.pill, isFilled && styles.filled]}>
      <Icon name={icon} size={13} color={color} />
      <AppText variant="label" color={color} isCompact>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Each state that changes the next take, as a shortcut to its control. */
export function StatusPills({
  onToggleDrawer,
}: {
  onToggleDrawer(name: DrawerName): void;
}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsAeAfLocked);
  const isIdle = !useAppSelector(selectIsTakeActive);
  const interval = useAppSelector(selectTimelapseIntervalSec);
  const seconds = useAppSelector(state => state.settings.countdownSec);
  const logProfile = useAppSelector(selectLogProfile);
  const isBaked = useAppSelector(
    state => selectCurrentPlan(state)?.shouldBakeLut,
  );
  return (
    <View style={styles.pills}>
      {isLocked && (
        <Pill
          icon="lock"
          label={intl.formatMessage(messages.locked)}
          hint={intl.formatMessage(messages.lockedHint)}
          isFilled
          onPress={() => dispatch(toggleLock())}
        />
      )}
      {logProfile && (
        <Pill
          icon="bg-colors"
          label={intl.formatMessage(
            messages[isBaked ? 'bakedLut' : logProfile],
          )}
          hint={intl.formatMessage(messages.lutHint)}
          onPress={() => onToggleDrawer('lut')}
        />
      )}
      {isIdle && interval !== null && (
        <Pill
          icon="field-time"
          label={intl.formatMessage(templates.timelapseInterval, {interval})}
          hint={intl.formatMessage(messages.formatHint)}
          onPress={() => dispatch(openScreen({name: 'Settings', params: {}}))}
        />
      )}
      {isIdle && seconds > 0 && (
        <Pill
          icon="hourglass"
          label={intl.formatMessage(templates.countdownStatus, {seconds})}
          hint={intl.formatMessage(messages.guides)}
          onPress={() => onToggleDrawer('guides')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none'},
  pill: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.label,
    backgroundColor: colors.panel,
  },
  filled: {backgroundColor: colors.accent},
});
