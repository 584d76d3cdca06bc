import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {
  billingMessages,
  formatBillingResult,
} from '../../components/billingMessages';
import {FadeInView} from '../../components/FadeInView';
import type {IconName} from '../../components/Icon';
import {Note} from '../../components/Note';
import {useAnnouncement} from '../../components/useAnnouncement';
import {colors, radii, spacing} from '../../helpers/theme';
import {
  selectBillingRequest,
  selectPrice,
  type BillingRequestStatus,
} from '../../store/entitlement/billingSlice';
import {selectProStatus} from '../../store/entitlement/slice';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const STATUS_ICONS: Partial<Record<BillingRequestStatus, IconName>> = {
  pending: 'hourglass',
  timedOut: 'clock-circle',
  offline: 'wifi',
  unreachable: 'warning',
  restricted: 'lock',
  refused: 'warning',
};

function useNoticeText(): string | null {
  const intl = useIntl();
  const request = useAppSelector(selectBillingRequest);
  const price = useAppSelector(selectPrice);
  const proStatus = useAppSelector(selectProStatus);
  if (request) {
    return formatBillingResult(intl, request);
  }
  if (proStatus === 'lapsed') {
    return intl.formatMessage(billingMessages.lapsed);
  }
  return price.status === 'unavailable'
    ? intl.formatMessage(messages.priceUnavailable)
    : null;
}

export function PurchaseNotice(): ReactElement | null {
  const text = useNoticeText();
  const request = useAppSelector(selectBillingRequest);
  useAnnouncement(text);
  if (text === null) {
    return null;
  }
  const icon = (request && STATUS_ICONS[request.status]) ?? 'info-circle';
  return (
    <FadeInView accessible accessibilityRole="alert" style={styles.notice}>
      <Note icon={icon} text={text} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
    backgroundColor: colors.accentSurface,
  },
});
