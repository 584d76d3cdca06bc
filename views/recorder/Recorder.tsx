import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackHandler} from '../../components/screenContext';
import {useServices} from '../../helpers/servicesContext';
import {spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsTakeActive} from '../../store/recording/slice';
import {startRecording, stopRecording} from '../../store/recording/thunks';
import {toastShown} from '../../store/toast';
import {useLapsedProPrompt} from '../paywall/useLapsedProPrompt';
import {BottomBar} from './bottom-bar/BottomBar';
import {ReadoutBar} from './bottom-bar/ReadoutBar';
import {Drawer, type DrawerName} from './drawers/Drawer';
import {CountdownOverlay} from './notices/CountdownOverlay';
import {RecorderBanners} from './notices/RecorderBanners';
import {SessionOverlay} from './notices/SessionOverlay';
import {StatusPills} from './notices/StatusPills';
import {ModePicker} from './top-bar/ModePicker';
import {TakeTimer} from './top-bar/TakeTimer';
import {TopBar} from './top-bar/TopBar';
import {useCountdown} from './useCountdown';
import {useRecordingAnnouncements} from './useRecordingAnnouncements';
import {Viewfinder} from './viewfinder/Viewfinder';

/** Values that change many times a second are selected by their own readouts, never here. */
export function Recorder(): ReactElement {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const insets = useSafeAreaInsets();
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const [drawer, setDrawer] = useState<DrawerName | null>(null);
  const {guardStart, prompt} = useLapsedProPrompt();
  // Pro can lapse during the countdown, so both its start and its end are guarded.
  const countdown = useCountdown(() =>
    guardStart(() => {
      haptics.playLightImpact();
      void dispatch(startRecording());
    }),
  );
  const isCountingDown = countdown.remainingSec !== null;
  useRecordingAnnouncements();

  function toggleDrawer(name: DrawerName): void {
    setDrawer(current => (current === name ? null : name));
  }

  function handleRecordPress(): void {
    if (isTakeActive) {
      haptics.playLightImpact();
      void dispatch(stopRecording());
    } else if (isCountingDown) {
      countdown.cancel();
    } else {
      setDrawer(current => (current === 'guides' ? null : current));
      guardStart(countdown.start);
    }
  }

  useBackHandler(drawer !== null || isCountingDown || isTakeActive, () => {
    if (isCountingDown) {
      countdown.cancel();
    } else if (drawer !== null) {
      setDrawer(null);
    } else {
      dispatch(toastShown({code: 'recording/lockedDuringTake'}));
    }
  });

  return (
    <>
      <View
        aria-hidden={prompt !== null}
        // Otherwise a change of `aria-hidden` would move the camera preview to another native parent.
        collapsable={false}
        style={[
          styles.screen,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <TopBar
          isGuidesDrawerOpen={drawer === 'guides'}
          onToggleGuides={() => toggleDrawer('guides')}
        />
        <View style={styles.modeRow}>
          <ModePicker />
          {isTakeActive && <TakeTimer />}
        </View>
        <View style={styles.picture}>
          <Viewfinder />
          <SessionOverlay />
          {countdown.remainingSec !== null && (
            <CountdownOverlay remainingSec={countdown.remainingSec} />
          )}
          <View style={styles.notices}>
            <RecorderBanners />
            <StatusPills onToggleDrawer={toggleDrawer} />
          </View>
          {drawer && <Drawer name={drawer} onOpenDrawer={setDrawer} />}
        </View>
        <ReadoutBar />
        <BottomBar
          isCountingDown={isCountingDown}
          isDrawerOpen={drawer === 'manual' || drawer === 'lut'}
          onRecordPress={handleRecordPress}
          onToggleDrawer={() =>
            toggleDrawer(drawer === 'lut' ? 'lut' : 'manual')
          }
        />
      </View>
      {prompt}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  modeRow: {minHeight: 46, alignItems: 'center', paddingBottom: 6},
  picture: {flex: 1},
  notices: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
