import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FadeInView} from '../../components/FadeInView';
import {colors, radii, spacing} from '../../helpers/theme';

type Props = {isAdvancing: boolean; children: ReactNode};

const HIDE_DELAY_MS = 2500;

/** A bar above the rotated picture. It hides during playback, and a tap on the picture pauses and brings it back. */
export function FullScreenControls({
  isAdvancing,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [isHidden, setIsHidden] = useState(false);
  useEffect(() => {
    if (!isAdvancing) {
      return;
    }
    const timer = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsHidden(false);
    };
  }, [isAdvancing]);
  // After the rotation, the top and bottom insets are at the sides.
  const marginHorizontal = Math.max(insets.top, insets.bottom) + spacing.lg;
  return isHidden ? null : (
    <FadeInView style={[styles.bar, {marginHorizontal}]}>{children}</FadeInView>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginBottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
