import {
  getLockedFeature,
  type TierOption,
} from '../../domain/entitlement/tierRules';
import {getTierOverrides} from '../../domain/entitlement/tierSettings';
import type {Settings} from '../../domain/settings';
import {requestOption} from '../../store/entitlement/openPaywall';
import {selectIsPro} from '../../store/entitlement/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, settingsChanged} from '../../store/settings';

type SettingsForm = {
  /** The stored settings, with the free value in place of each choice that the tier does not allow. */
  values: Settings;
  isLocked(option: TierOption): boolean;
  /** Opens the Paywall first if `option` is locked. */
  setValue<Field extends keyof Settings>(
    field: Field,
    value: Settings[Field],
    option?: TierOption,
  ): void;
};

export function useSettingsForm(): SettingsForm {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const isPro = useAppSelector(selectIsPro);
  const values = {...settings, ...getTierOverrides(settings, isPro)};
  return {
    values,
    isLocked: option => getLockedFeature(option, isPro) !== null,
    setValue(field, value, option) {
      // Tapping the free value that stands in for a Pro choice must not replace that choice.
      if (value === values[field]) {
        return;
      }
      const storeValue = (): void => {
        dispatch(settingsChanged({[field]: value}));
      };
      if (option) {
        void dispatch(requestOption(option, storeValue));
      } else {
        storeValue();
      }
    },
  };
}
