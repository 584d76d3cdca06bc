import {useEffect, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {billingMessages} from '../../components/billingMessages';
import {Button} from '../../components/Button';
import {
  loadPrice,
  purchasePro,
  restorePurchases,
} from '../../store/entitlement/billingRequests';
import {
  selectPrice,
  selectRunningRequestKind,
} from '../../store/entitlement/billingSlice';
import {selectProStatus} from '../../store/entitlement/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsOnline} from '../../store/system';
import {messages, templates} from './messages';
import {PurchaseNotice} from './PurchaseNotice';

function BuyButton(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const price = useAppSelector(selectPrice);
  const runningKind = useAppSelector(selectRunningRequestKind);
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    void dispatch(loadPrice());
  }, [dispatch, isOnline]);

  function formatLabel(): string {
    if (runningKind === 'purchase') {
      return intl.formatMessage(messages.purchasing);
    }
    switch (price.status) {
      case 'loaded':
        return intl.formatMessage(templates.buyForPrice, {price: price.text});
      case 'loading':
        return intl.formatMessage(messages.loadingPrice);
      case 'unavailable':
        return intl.formatMessage(messages.buy);
    }
  }

  return (
    <Button
      label={formatLabel()}
      isBusy={runningKind === 'purchase' || price.status === 'loading'}
      isDisabled={runningKind === 'restore'}
      onPress={() => dispatch(purchasePro())}
    />
  );
}

/** A user whose Pro has lapsed has already paid, so Restore replaces Buy. */
export function PurchaseActions(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const runningKind = useAppSelector(selectRunningRequestKind);
  const canBuy = useAppSelector(selectProStatus) === 'free';
  return (
    <>
      <PurchaseNotice />
      <View>
        {canBuy && <BuyButton />}
        <Button
          variant={canBuy ? 'plain' : 'primary'}
          label={intl.formatMessage(billingMessages.restore)}
          isBusy={runningKind === 'restore'}
          isDisabled={runningKind === 'purchase'}
          onPress={() => dispatch(restorePurchases())}
        />
        {canBuy && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {intl.formatMessage(messages.terms)}
          </AppText>
        )}
      </View>
    </>
  );
}
