import type {ComponentProps, ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {messages as commonMessages} from '../../components/messages';
import {Row} from '../../components/Row';
import {SegmentedControl} from '../../components/SegmentedControl';
import {ToggleRow} from '../../components/ToggleRow';
import {CONTAINERS, FRAME_RATES, RESOLUTIONS} from '../../domain/format/types';
import {RESOLUTION_LABELS} from '../../helpers/formatters';
import {selectFormatSupport} from '../../store/camera/formatSupport';
import {useAppSelector} from '../../store/hooks';
import {messages, templates} from './messages';
import {Section} from './Section';
import {useSettingsForm} from './useSettingsForm';

function SegmentedRow<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <Row title={props.label}>
      <SegmentedControl {...props} style={styles.control} />
    </Row>
  );
}

export function FormatSection(): ReactElement {
  const intl = useIntl();
  const {values, isLocked, setValue} = useSettingsForm();
  const {resolutions, frameRates} = useAppSelector(selectFormatSupport);
  const getDisabledReason = (isSupported: boolean): string | undefined =>
    isSupported ? undefined : intl.formatMessage(commonMessages.unsupported);
  const unsupportedOptions = [
    ...RESOLUTIONS.filter(item => !resolutions.includes(item)).map(
      item => RESOLUTION_LABELS[item],
    ),
    ...FRAME_RATES.filter(fps => !frameRates.includes(fps)).map(fps =>
      intl.formatMessage(templates.fps, {fps}),
    ),
  ];

  return (
    <Section
      title={intl.formatMessage(messages.format)}
      footnote={
        unsupportedOptions.length > 0
          ? intl.formatMessage(templates.unsupportedOptions, {
              options: unsupportedOptions.join(', '),
            })
          : undefined
      }>
      <Card>
        <SegmentedRow
          label={intl.formatMessage(messages.resolution)}
          value={values.resolution}
          segments={RESOLUTIONS.map(resolution => ({
            value: resolution,
            label: RESOLUTION_LABELS[resolution],
            isLocked: isLocked({kind: 'resolution', resolution}),
            disabledReason: getDisabledReason(resolutions.includes(resolution)),
          }))}
          onSelect={resolution =>
            setValue('resolution', resolution, {kind: 'resolution', resolution})
          }
        />
        <SegmentedRow
          label={intl.formatMessage(messages.frameRate)}
          value={values.fps}
          segments={FRAME_RATES.map(fps => ({
            value: fps,
            label: String(fps),
            disabledReason: getDisabledReason(frameRates.includes(fps)),
          }))}
          onSelect={fps => setValue('fps', fps)}
        />
        <SegmentedRow
          label={intl.formatMessage(messages.fileType)}
          value={values.container}
          segments={CONTAINERS.map(container => ({
            value: container,
            label: container.toUpperCase(),
          }))}
          onSelect={container => setValue('container', container)}
        />
        <ToggleRow
          title={intl.formatMessage(messages.stabilization)}
          isOn={values.stabilization}
          onToggle={isOn => setValue('stabilization', isOn)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  control: {flexGrow: 1, flexBasis: 150},
});
