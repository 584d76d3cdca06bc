import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {MANUAL_CONTROLS} from '../../../domain/controls';
import type {ManualControl} from '../../../domain/entitlement/tierRules';
import {spacing} from '../../../helpers/theme';
import {
  selectControlAvailability,
  selectIsAeAfLocked,
} from '../../../store/controls/selectors';
import {toggleLock} from '../../../store/controls/thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {ControlRuler} from './ControlRuler';
import {ControlTab} from './ControlTab';
import {DrawerTab} from './DrawerTab';

export function ManualPanel({onOpenLut}: {onOpenLut?(): void}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const [chosenControl, setChosenControl] = useState<ManualControl>('zoom');
  const activeControl = useAppSelector(state =>
    selectControlAvailability(state, chosenControl) === 'available'
      ? chosenControl
      : 'zoom',
  );
  const isLocked = useAppSelector(selectIsAeAfLocked);
  return (
    <View style={styles.panel}>
      <View
        accessibilityRole="radiogroup"
        aria-label={intl.formatMessage(messages.manualControls)}
        style={styles.tabs}>
        {MANUAL_CONTROLS.map(control => (
          <ControlTab
            key={control}
            control={control}
            isSelected={control === activeControl}
            onSelect={() => setChosenControl(control)}
          />
        ))}
        {onOpenLut && (
          <DrawerTab
            label={intl.formatMessage(messages.lut)}
            valueText={intl.formatMessage(messages.editLut)}
            onPress={onOpenLut}
          />
        )}
      </View>
      <View style={styles.rulerRow}>
        <ControlRuler control={activeControl} />
        <IconButton
          icon={isLocked ? 'lock' : 'unlock'}
          label={intl.formatMessage(messages.lock)}
          accessibilityRole="switch"
          aria-checked={isLocked}
          color={isLocked ? 'textInverse' : 'text'}
          background={isLocked ? 'accent' : 'control'}
          size={36}
          onPress={() => dispatch(toggleLock())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm, padding: spacing.sm},
  tabs: {flexDirection: 'row'},
  rulerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
