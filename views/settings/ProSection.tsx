import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../../components/AppText';
import {
  billingMessages,
  billingTemplates,
  formatBillingResult,
} from '../../components/billingMessages';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {messages as commonMessages} from '../../components/messages';
import {Row} from '../../components/Row';
import {useIsTopScreen} from '../../components/screenContext';
import {useAnnouncement} from '../../components/useAnnouncement';
import {colors} from '../../helpers/theme';
import {selectHasDualMode} from '../../store/camera/formatSupport';
import {restorePurchases} from '../../store/entitlement/billingRequests';
import {
  selectBillingRequest,
  selectRunningRequestKind,
} from '../../store/entitlement/billingSlice';
import {openPaywall} from '../../store/entitlement/openPaywall';
import {selectOfflineDaysLeft} from '../../store/entitlement/selectors';
import {selectIsPro, selectProStatus} from '../../store/entitlement/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';
import {PressableRow} from './PressableRow';
import {Section} from './Section';

function StatusRow(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectProStatus);
  const days = useAppSelector(selectOfflineDaysLeft);
  const title = intl.formatMessage(billingMessages.productName);
  const showPaywall = (): unknown => dispatch(openPaywall(null));
  if (status === 'free') {
    return (
      <Row title={title} detail={intl.formatMessage(messages.proOffer)}>
        <Button
          isSmall
          label={intl.formatMessage(messages.upgrade)}
          onPress={showPaywall}
        />
      </Row>
    );
  }
  const details = {
    active: intl.formatMessage(messages.proOwned),
    verificationDue: intl.formatMessage(billingTemplates.verificationDue, {
      days,
    }),
    lapsed: intl.formatMessage(billingMessages.lapsed),
  };
  const isLapsed = status === 'lapsed';
  return (
    <PressableRow title={title} detail={details[status]} onPress={showPaywall}>
      <AppText
        variant="bodyStrong"
        color={isLapsed ? 'textSecondary' : 'accent'}>
        {intl.formatMessage(isLapsed ? messages.paused : messages.active)}
      </AppText>
      <Icon name="right" size={14} color="textSecondary" />
    </PressableRow>
  );
}

function WatermarkRow(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const hasDualMode = useAppSelector(selectHasDualMode);
  const title = intl.formatMessage(messages.watermark);
  if (isPro || !hasDualMode) {
    return (
      <Row title={title}>
        <AppText color="textSecondary">
          {intl.formatMessage(messages.off)}
        </AppText>
      </Row>
    );
  }
  return (
    <Row title={title} detail={intl.formatMessage(messages.watermarkOnDual)}>
      <Button
        isSmall
        variant="secondary"
        label={intl.formatMessage(messages.removeWatermark)}
        accessibilityHint={intl.formatMessage(commonMessages.needsPro)}
        onPress={() => dispatch(openPaywall('noWatermark'))}
      />
    </Row>
  );
}

function RestoreRow(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const request = useAppSelector(selectBillingRequest);
  const runningKind = useAppSelector(selectRunningRequestKind);
  const result =
    request?.kind === 'restore' ? formatBillingResult(intl, request) : null;
  const isTopScreen = useIsTopScreen();
  useAnnouncement(isTopScreen ? result : null);
  return (
    <PressableRow
      title={intl.formatMessage(billingMessages.restore)}
      detail={result ?? undefined}
      aria-busy={runningKind === 'restore'}
      disabled={runningKind !== null}
      isDimmed={runningKind !== null}
      onPress={() => dispatch(restorePurchases())}>
      {runningKind === 'restore' ? (
        <ActivityIndicator color={colors.textSecondary} />
      ) : (
        <Icon name="reload" size={18} color="textSecondary" />
      )}
    </PressableRow>
  );
}

export function ProSection(): ReactElement {
  return (
    <Section title={useIntl().formatMessage(commonMessages.pro)}>
      <Card>
        <StatusRow />
        <WatermarkRow />
        <RestoreRow />
      </Card>
    </Section>
  );
}
