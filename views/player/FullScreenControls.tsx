import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {FadeInView} from '../../components/FadeInView';
import {colors, radii, spacing} from '../../helpers/theme';

type Props = {isAdvancing: boolean; children: ReactNode};

const HIDE_DELAY_MS = 2500;

/** A bar above the rotated picture. It hides during playback, and a tap on the picture pauses and brings it back. */
export function FullScreenControls({
  isAdvancing,
  children,
}: Props): ReactElement | null {
  const window = useWindowDimensions();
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
  const pictureWidth = Math.min((window.width * 16) / 9, window.height);
  return isHidden ? null : (
    <FadeInView style={[styles.bar, {width: pictureWidth - 2 * spacing.xl}]}>
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.panel,
  },
});
