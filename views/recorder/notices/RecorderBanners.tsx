import type {ReactElement} from 'react';
import {useIntl, type IntlShape} from 'react-intl';
import {Banner} from '../../../components/Banner';
import {
  MIN_FREE_BYTES_TO_CONTINUE,
  MIN_FREE_BYTES_TO_START,
} from '../../../domain/format/storageEstimate';
import {formatBytes} from '../../../helpers/formatters';
import {selectIsMicrophoneSilent} from '../../../store/audio';
import {selectThermalState} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectIsTakeActive} from '../../../store/recording/slice';
import {selectStorageLevel} from '../../../store/storage';
import type {RootState} from '../../../store/types';
import {EntitlementBanner} from '../../paywall/EntitlementBanner';
import {UnsavedTakesBanner} from '../../unsaved-takes/UnsavedTakesBanner';
import {messages, templates} from '../messages';

type Warning = 'tooHot' | 'storageFull' | 'silent' | 'storageLow' | 'hot';

const WARNING_ICONS = {
  tooHot: 'fire',
  storageFull: 'hdd',
  silent: 'audio-muted',
  storageLow: 'hdd',
  hot: 'fire',
} as const;

/** Only the most urgent warning covers the picture. */
function selectWarning(state: RootState): Warning | null {
  const thermalState = selectThermalState(state);
  const storageLevel = selectStorageLevel(state);
  if (thermalState === 'critical') {
    return 'tooHot';
  }
  if (storageLevel === 'full' && !selectIsTakeActive(state)) {
    return 'storageFull';
  }
  if (selectIsMicrophoneSilent(state)) {
    return 'silent';
  }
  if (storageLevel !== 'normal') {
    return 'storageLow';
  }
  return thermalState === 'serious' ? 'hot' : null;
}

function formatWarningDetail(intl: IntlShape, warning: Warning): string {
  switch (warning) {
    case 'storageFull':
      return intl.formatMessage(templates.storageFullDetail, {
        size: formatBytes(MIN_FREE_BYTES_TO_START),
      });
    case 'storageLow':
      return intl.formatMessage(templates.storageLowDetail, {
        size: formatBytes(MIN_FREE_BYTES_TO_CONTINUE),
      });
    default:
      return intl.formatMessage(messages[`${warning}Detail`]);
  }
}

export function RecorderBanners(): ReactElement {
  const intl = useIntl();
  const warning = useAppSelector(selectWarning);
  const isTakeActive = useAppSelector(selectIsTakeActive);
  return (
    <>
      {warning && (
        <Banner
          icon={WARNING_ICONS[warning]}
          title={intl.formatMessage(messages[warning])}
          detail={formatWarningDetail(intl, warning)}
        />
      )}
      {!isTakeActive && <UnsavedTakesBanner />}
      {!isTakeActive && <EntitlementBanner />}
    </>
  );
}
