import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {listZoomPresets} from '../../../domain/controls';
import {colors, MIN_TOUCH_SIZE, radii} from '../../../helpers/theme';
import {
  selectControlValue,
  selectSelectedCamera,
} from '../../../store/controls/selectors';
import {setControlValue} from '../../../store/controls/thunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {templates} from '../messages';
import {Upright} from '../Upright';

function roundZoom(zoom: number): number {
  return Math.round(zoom * 10) / 10;
}

/** The preset at or below the current zoom shows the current zoom. */
export function ZoomPresets(): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const camera = useAppSelector(selectSelectedCamera);
  const zoom = useAppSelector(state =>
    roundZoom(selectControlValue(state, 'zoom') ?? 1),
  );
  if (!camera) {
    return null;
  }
  const presets = listZoomPresets(camera);
  const activePreset = presets.filter(preset => preset <= zoom).at(-1);
  return (
    <View style={styles.presets}>
      {presets.map(preset => {
        const isActive = preset === activePreset;
        return (
          <Touchable
            key={preset}
            aria-label={intl.formatMessage(templates.zoomPreset, {
              zoom: preset,
            })}
            aria-selected={isActive}
            onPress={() => dispatch(setControlValue('zoom', preset))}
            style={styles.target}>
            <Upright>
              <View style={styles.circle}>
                <AppText
                  variant="label"
                  color={isActive ? 'accent' : 'text'}
                  isNumeric
                  isCompact
                  style={styles.text}>
                  {isActive ? `${zoom}×` : preset}
                </AppText>
              </View>
            </Upright>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  presets: {flexDirection: 'row'},
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    minWidth: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  text: {fontSize: 12, letterSpacing: -0.2},
});
