import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {CloseButton} from '../../components/CloseButton';
import {IntroLayout} from '../../components/IntroLayout';
import {useCloseScreen} from '../../components/screenContext';
import {spacing} from '../../helpers/theme';
import type {ScreenParams} from '../../services/Navigator';
import {selectIsPro} from '../../store/entitlement/slice';
import {useAppSelector} from '../../store/hooks';
import {Benefits} from './Benefits';
import {featureMessages, messages, templates} from './messages';
import {PurchaseActions} from './PurchaseActions';

/** Includes the room for a notice, so that the artwork keeps its size when one appears. */
const CONTENT_HEIGHT = 596;

function renderAccent(chunks: ReactNode[]): ReactElement {
  return (
    <AppText key="accent" variant="largeTitle" color="accent">
      {chunks}
    </AppText>
  );
}

export function Paywall({feature}: ScreenParams['Paywall']): ReactElement {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const isPro = useAppSelector(selectIsPro);
  const [wasProAtOpening] = useState(isPro);
  useEffect(() => {
    if (isPro && !wasProAtOpening) {
      closeScreen();
    }
  }, [closeScreen, isPro, wasProAtOpening]);

  const offer = intl.formatMessage(featureMessages[feature ?? 'none']);
  return (
    <View
      // Fabric would flatten this view and drop its escape handler.
      collapsable={false}
      onAccessibilityEscape={closeScreen}
      style={styles.screen}>
      <IntroLayout
        title={intl.formatMessage(templates.title, {accent: renderAccent})}
        subtitle={isPro ? intl.formatMessage(messages.owned) : offer}
        contentHeight={CONTENT_HEIGHT}
        footer={
          isPro ? (
            <Button
              label={intl.formatMessage(messages.done)}
              onPress={closeScreen}
            />
          ) : (
            <PurchaseActions />
          )
        }>
        <Benefits />
      </IntroLayout>
      <View style={[styles.closeButton, {top: insets.top + spacing.xs}]}>
        <CloseButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  closeButton: {position: 'absolute', right: spacing.md},
});
