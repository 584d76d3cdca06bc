import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../helpers/theme';
import {useAppSelector} from '../../../store/hooks';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {LatestTakeButton} from '../../latest-take/LatestTakeButton';
import {messages} from '../messages';
import {Upright} from '../Upright';
import {UprightButton} from '../UprightButton';
import {FlipButton} from './FlipButton';
import {PauseButton} from './PauseButton';
import {RecordButton} from './RecordButton';

type Props = {
  isCountingDown: boolean;
  isDrawerOpen: boolean;
  onRecordPress(): void;
  onToggleDrawer(): void;
};

export function BottomBar({
  isCountingDown,
  isDrawerOpen,
  onRecordPress,
  onToggleDrawer,
}: Props): ReactElement {
  const intl = useIntl();
  const isTakeActive = useAppSelector(selectIsTakeActive);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <Upright>
          <LatestTakeButton />
        </Upright>
      </View>
      <RecordButton isCountingDown={isCountingDown} onPress={onRecordPress} />
      <View style={[styles.side, styles.trailingSide]}>
        <View style={styles.secondaryAction}>
          {isTakeActive ? <PauseButton /> : <FlipButton />}
        </View>
        <UprightButton
          icon="sliders"
          label={intl.formatMessage(messages.manualControls)}
          aria-expanded={isDrawerOpen}
          color={isDrawerOpen ? 'textInverse' : 'text'}
          background={isDrawerOpen ? 'accent' : 'surfaceRaised'}
          onPress={onToggleDrawer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  side: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  trailingSide: {justifyContent: 'flex-end'},
  secondaryAction: {flex: 1, alignItems: 'center'},
});
