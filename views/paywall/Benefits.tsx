import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {messages as commonMessages} from '../../components/messages';
import {Row} from '../../components/Row';
import {formatBitrate} from '../../helpers/formatters';
import {
  selectFormatSupport,
  selectHasDualMode,
} from '../../store/camera/formatSupport';
import {selectCapabilities, selectHardware} from '../../store/camera/selectors';
import {useAppSelector} from '../../store/hooks';
import {benefitMessages as messages, templates} from './messages';

type Benefit = {
  icon: IconName;
  title: string;
  detail: string;
  isSupported: boolean;
};

/** Says before the purchase which benefits this device cannot use. */
export function Benefits(): ReactElement {
  const intl = useIntl();
  const capabilities = useAppSelector(selectCapabilities);
  const hardware = useAppSelector(selectHardware);
  const {resolutions, maxBitrateBps} = useAppSelector(selectFormatSupport);
  const has4k = resolutions.includes('4k');
  const hasDualMode = useAppSelector(selectHasDualMode);
  const hasAllControls =
    hardware?.cameras.some(
      camera => camera.isoRange !== null && camera.supportsManualFocus,
    ) ?? true;

  const benefits: Benefit[] = [
    {
      icon: 'video-camera',
      title: has4k
        ? intl.formatMessage(messages.quality)
        : intl.formatMessage(messages.qualityWithout4k),
      detail: has4k
        ? intl.formatMessage(templates.qualityDetail, {
            bitrate: formatBitrate(maxBitrateBps),
          })
        : intl.formatMessage(messages.qualityWithout4kDetail),
      isSupported: true,
    },
    {
      icon: 'eye-invisible',
      title: intl.formatMessage(messages.watermark),
      detail: intl.formatMessage(messages.watermarkDetail),
      isSupported: hasDualMode,
    },
    {
      icon: 'sliders',
      title: intl.formatMessage(messages.manual),
      detail: hasAllControls
        ? intl.formatMessage(messages.manualDetail)
        : intl.formatMessage(messages.manualLimitedDetail),
      isSupported: true,
    },
    {
      icon: 'bg-colors',
      title: intl.formatMessage(messages.log),
      detail: intl.formatMessage(messages.logDetail),
      isSupported: capabilities?.logSupported ?? true,
    },
    {
      icon: 'field-time',
      title: intl.formatMessage(messages.timelapse),
      detail: intl.formatMessage(messages.timelapseDetail),
      isSupported: hasDualMode,
    },
  ];

  return (
    <Card>
      {benefits.map(({icon, title, detail, isSupported}) => (
        <Row
          key={icon}
          icon={icon}
          title={title}
          detail={
            isSupported
              ? detail
              : intl.formatMessage(commonMessages.unsupported)
          }
          isDimmed={!isSupported}
        />
      ))}
    </Card>
  );
}
