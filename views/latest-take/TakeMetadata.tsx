import type {ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {formatClipDuration} from '../../components/take/takeFormatters';
import {getContainers} from '../../domain/take/takePaths';
import {getMeasuredFps} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {CODEC_LABELS, joinDetails} from '../../helpers/formatters';
import {colors, spacing, type ColorName} from '../../helpers/theme';
import {messages, templates} from './messages';

type FieldProps = {label: MessageDescriptor; value: string; color?: ColorName};

function Field({label, value, color}: FieldProps): ReactElement {
  const intl = useIntl();
  return (
    <View accessible style={styles.field}>
      <AppText variant="overline" color="textSecondary">
        {intl.formatMessage(label)}
      </AppText>
      <AppText variant="bodyStrong" color={color}>
        {value}
      </AppText>
    </View>
  );
}

export function TakeMetadata({take}: {take: Take}): ReactElement {
  const intl = useIntl();
  const {fps, codec} = take.effectiveFormat;
  const containers = getContainers(take).join(' + ');
  const measuredFps = take.droppedFrameCount > 0 ? getMeasuredFps(take) : null;
  return (
    <View style={styles.fields}>
      <Field
        label={messages.duration}
        value={formatClipDuration(take.durationMs)}
      />
      <Field
        label={messages.frameRate}
        value={intl.formatMessage(templates.fps, {
          // Rounded down, so that a take with dropped frames never reads as the full rate.
          fps: measuredFps === null ? fps : Math.floor(measuredFps * 10) / 10,
        })}
        color={measuredFps === null ? 'text' : 'accent'}
      />
      <Field
        label={messages.format}
        value={joinDetails(CODEC_LABELS[codec], containers.toUpperCase())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  field: {flexGrow: 1, gap: 2},
});
