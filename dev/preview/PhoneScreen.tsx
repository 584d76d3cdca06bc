import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, Text, useWindowDimensions, View} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

const NOTCHED_INSETS = {top: 47, bottom: 34, left: 0, right: 0};
const HOME_BUTTON_INSETS = {top: 20, bottom: 0, left: 0, right: 0};
const MIN_NOTCHED_HEIGHT = 740;

/** Makes `useWindowDimensions`, which reads the visual viewport, report the size of `element`. */
export function setWindowElement(element: HTMLElement): void {
  Object.defineProperty(window, 'visualViewport', {
    get: () => ({
      width: element.clientWidth,
      height: element.clientHeight,
      scale: 1,
    }),
  });
}

/** Supplies the safe area and draws the system bars over it. */
export function PhoneScreen({children}: PropsWithChildren): ReactElement {
  const isNotched = useWindowDimensions().height >= MIN_NOTCHED_HEIGHT;
  const insets = isNotched ? NOTCHED_INSETS : HOME_BUTTON_INSETS;
  return (
    <SafeAreaInsetsContext value={insets}>
      {children}
      <View aria-hidden style={[styles.statusBar, {height: insets.top}]}>
        <Text style={styles.clock}>9:41</Text>
        <View style={styles.battery} />
      </View>
      {isNotched && <View style={styles.homeIndicator} />}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 32,
    pointerEvents: 'none',
  },
  clock: {color: 'white', fontSize: 14, fontWeight: '600'},
  battery: {width: 23, height: 11, borderRadius: 3, backgroundColor: 'white'},
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    left: '33%',
    right: '33%',
    height: 5,
    borderRadius: 3,
    backgroundColor: 'white',
    pointerEvents: 'none',
  },
});
