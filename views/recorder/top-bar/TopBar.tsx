import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {openScreen} from '../../../store/navigation';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {messages} from '../messages';
import {UprightButton} from '../UprightButton';
import {FormatChip} from './FormatChip';
import {TimelapseButton} from './TimelapseButton';
import {TorchButton} from './TorchButton';

type Props = {isGuidesDrawerOpen: boolean; onToggleGuides(): void};

export function TopBar({
  isGuidesDrawerOpen,
  onToggleGuides,
}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const openSettings = (): Promise<void> =>
    dispatch(openScreen({name: 'Settings', params: {}}));
  return (
    <View style={styles.bar}>
      <TorchButton />
      <TimelapseButton />
      <View style={styles.center}>
        <FormatChip isDisabled={isTakeActive} onPress={openSettings} />
      </View>
      <UprightButton
        icon="borderless-table"
        label={intl.formatMessage(messages.guides)}
        color={isGuidesDrawerOpen ? 'accent' : 'text'}
        aria-expanded={isGuidesDrawerOpen}
        onPress={onToggleGuides}
      />
      <UprightButton
        icon="setting"
        label={intl.formatMessage(messages.settings)}
        disabled={isTakeActive}
        onPress={openSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  center: {flex: 1, alignItems: 'center'},
});
