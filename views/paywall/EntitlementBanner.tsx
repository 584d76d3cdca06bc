import {useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {
  billingMessages,
  billingTemplates,
} from '../../components/billingMessages';
import {finishQueuedPurchase} from '../../store/entitlement/billingRequests';
import {requestDequeued} from '../../store/entitlement/billingSlice';
import {openPaywall} from '../../store/entitlement/openPaywall';
import {
  selectEntitlementNotice,
  selectOfflineDaysLeft,
  type EntitlementNotice,
} from '../../store/entitlement/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {bannerMessages as messages} from './messages';

export function EntitlementBanner(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectEntitlementNotice);
  const days = useAppSelector(selectOfflineDaysLeft);
  const [hiddenNotice, setHiddenNotice] = useState<EntitlementNotice | null>(
    null,
  );
  if (notice === null || notice === hiddenNotice) {
    return null;
  }
  if (notice === 'purchaseQueued') {
    return (
      <Banner
        icon="shopping"
        title={intl.formatMessage(messages.finishPurchase)}
        detail={intl.formatMessage(messages.finishPurchaseDetail)}
        onPress={() => dispatch(finishQueuedPurchase())}
        action={{
          label: intl.formatMessage(messages.notNow),
          onPress: () => dispatch(requestDequeued('purchase')),
        }}
      />
    );
  }
  return (
    <Banner
      icon="wifi"
      action={{
        label: intl.formatMessage(messages.hide),
        onPress: () => setHiddenNotice(notice),
      }}
      title={intl.formatMessage(messages.needsConnection)}
      detail={
        notice === 'lapsed'
          ? intl.formatMessage(billingMessages.lapsed)
          : intl.formatMessage(billingTemplates.verificationDue, {days})
      }
      onPress={
        notice === 'lapsed' ? () => dispatch(openPaywall(null)) : undefined
      }
    />
  );
}
