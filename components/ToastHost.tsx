import {useEffect, type ReactElement} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatDowngradeReason} from '../helpers/formatMessages';
import {colors, radii, spacing} from '../helpers/theme';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectTopScreen} from '../store/navigation';
import {selectToast, toastExpired, type Toast} from '../store/toast';
import {AppText} from './AppText';
import {FadeInView} from './FadeInView';
import {Icon} from './Icon';
import {toastMessages} from './messages';
import {useIsTopScreen} from './screenContext';
import {useAnnouncement} from './useAnnouncement';

const TOAST_DURATION_MS = 4000;

/** Clears the Recorder's bottom controls. */
const RECORDER_BOTTOM_OFFSET = 160;

function formatToast(intl: IntlShape, toast: Toast): string {
  return toast.code === 'format/downgraded'
    ? formatDowngradeReason(intl, toast.reason, toast.format)
    : intl.formatMessage(toastMessages[toast.code]);
}

function ToastView({toast}: {toast: Toast}): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const text = formatToast(useIntl(), toast);
  // The other screens have their content and main action at the bottom.
  const position =
    useAppSelector(selectTopScreen) === 'Home'
      ? {bottom: insets.bottom + RECORDER_BOTTOM_OFFSET}
      : {top: insets.top + spacing.xs};
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastExpired()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);
  return (
    <View style={[styles.host, position]}>
      <FadeInView accessible accessibilityRole="alert" style={styles.toast}>
        <Icon name="info-circle" size={16} color="accent" />
        <AppText variant="captionStrong" style={styles.text}>
          {text}
        </AppText>
      </FadeInView>
    </View>
  );
}

/** Rendered inside each screen, because a navigation overlay does not appear in an iOS app that adopts scenes. */
export function ToastHost(): ReactElement | null {
  const toast = useAppSelector(selectToast);
  const isTopScreen = useIsTopScreen();
  return toast && isTopScreen ? <ToastView toast={toast} /> : null;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.control,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
  text: {flexShrink: 1},
});
