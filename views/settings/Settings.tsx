import {useEffect, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useCloseScreen} from '../../components/screenContext';
import {MIN_TOUCH_SIZE, spacing} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import {refreshFreeBytes} from '../../store/storage';
import {AboutSection} from './AboutSection';
import {ColorSection} from './ColorSection';
import {FormatSection} from './FormatSection';
import {FormatSummary} from './FormatSummary';
import {messages} from './messages';
import {ProSection} from './ProSection';
import {QualitySection} from './QualitySection';
import {TimelapseSection} from './TimelapseSection';

export function Settings(): ReactElement {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  useEffect(() => {
    void dispatch(refreshFreeBytes());
  }, [dispatch]);
  return (
    <View
      // Fabric would flatten this view and drop its escape handler.
      collapsable={false}
      onAccessibilityEscape={closeScreen}
      style={[styles.screen, {paddingTop: insets.top}]}>
      <View style={styles.header}>
        <IconButton
          icon="left"
          label={intl.formatMessage(messages.back)}
          onPress={closeScreen}
        />
        <AppText
          variant="headline"
          isCentered
          accessibilityRole="header"
          style={styles.title}>
          {intl.formatMessage(messages.title)}
        </AppText>
      </View>
      <ScrollView
        // A choice further down can add a note to the summary, which would move the rows under the finger.
        maintainVisibleContentPosition={{minIndexForVisible: 0}}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: insets.bottom + spacing.lg},
        ]}>
        <FormatSummary />
        <FormatSection />
        <QualitySection />
        <ColorSection />
        <TimelapseSection />
        <ProSection />
        <AboutSection />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', padding: spacing.xs},
  title: {flex: 1, marginRight: MIN_TOUCH_SIZE},
  content: {gap: 20, paddingHorizontal: spacing.lg},
});
