import type {IntlShape} from 'react-intl';
import type {ManualControl} from '../../../domain/entitlement/tierRules';
import {messages} from '../messages';

export function formatControlValue(
  intl: IntlShape,
  control: ManualControl,
  value: number | null,
): string {
  if (value === null) {
    return intl.formatMessage(messages.automatic);
  }
  switch (control) {
    case 'zoom':
      return `${value.toFixed(1)}×`;
    case 'iso':
      return String(Math.round(value));
    case 'exposureBias':
      return value > 0
        ? `+${value.toFixed(1)}`
        : value.toFixed(1).replace('-', '−');
    case 'focusPosition':
      return value === 1 ? '∞' : value.toFixed(2);
  }
}
