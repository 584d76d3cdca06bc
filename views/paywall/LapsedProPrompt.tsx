import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {FadeInView} from '../../components/FadeInView';
import {messages as commonMessages} from '../../components/messages';
import {ScrollArea} from '../../components/ScrollArea';
import {Note} from '../../components/Note';
import {useBackHandler} from '../../components/screenContext';
import {useAnnouncement} from '../../components/useAnnouncement';
import {isTierReason} from '../../domain/entitlement/tierSettings';
import {formatDowngradeReason} from '../../helpers/formatMessages';
import {colors, radii, spacing} from '../../helpers/theme';
import {selectCurrentPlan} from '../../store/camera/selectors';
import {useAppSelector} from '../../store/hooks';
import {promptMessages as messages} from './messages';

type Props = {onConfirm(): void; onCancel(): void};

export function LapsedProPrompt({onConfirm, onCancel}: Props): ReactElement {
  const intl = useIntl();
  const insets = useSafeAreaInsets();
  const plan = useAppSelector(selectCurrentPlan);
  const title = intl.formatMessage(messages.title);
  useAnnouncement(title);
  useBackHandler(true, onCancel);
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onCancel}
      style={[
        StyleSheet.absoluteFill,
        styles.scrim,
        {paddingTop: insets.top + spacing.sm},
      ]}>
      <FadeInView
        style={[
          styles.panel,
          {paddingBottom: Math.max(insets.bottom, spacing.md)},
        ]}>
        <ScrollArea contentContainerStyle={styles.content}>
          <AppText variant="title" isCentered accessibilityRole="header">
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {intl.formatMessage(messages.explanation)}
          </AppText>
          <View style={styles.consequences}>
            {plan?.isWatermarked && (
              <Note
                icon="warning"
                text={intl.formatMessage(messages.watermark)}
              />
            )}
            {plan?.downgradeReasons.filter(isTierReason).map(reason => (
              <Note
                key={reason}
                icon="warning"
                text={formatDowngradeReason(intl, reason, plan.effectiveFormat)}
              />
            ))}
          </View>
        </ScrollArea>
        <Button
          label={intl.formatMessage(messages.record)}
          onPress={onConfirm}
        />
        <Button
          variant="plain"
          label={intl.formatMessage(commonMessages.cancel)}
          onPress={onCancel}
        />
      </FadeInView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  panel: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.md, paddingBottom: spacing.md},
  consequences: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
});
