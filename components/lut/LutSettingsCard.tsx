import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import type {ImportedLut} from '../../domain/lut/importedLut';
import {spacing} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectImportedLuts,
  selectIsBakeRequested,
} from '../../store/lut/selectors';
import {requestLutRemoval, setShouldBakeLut} from '../../store/lut/thunks';
import {selectIsTakeActive} from '../../store/recording/slice';
import {selectSettings} from '../../store/settings';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {IconButton} from '../IconButton';
import {ToggleRow} from '../ToggleRow';
import {IntensityControl} from './IntensityControl';
import {LutStrip} from './LutStrip';
import {LutThumbnail} from './LutThumbnail';
import {importedInputMessages, messages, templates} from './messages';

function BakeRow(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => selectSettings(state).shouldBakeLut);
  const detailWhenOn = useAppSelector(selectIsBakeRequested)
    ? messages.bakeOn
    : messages.bakeWithoutLook;
  return (
    <ToggleRow
      title={intl.formatMessage(messages.bake)}
      detail={intl.formatMessage(isOn ? detailWhenOn : messages.bakeOff)}
      isOn={isOn}
      isDisabled={useAppSelector(selectIsTakeActive)}
      onToggle={shouldBake => dispatch(setShouldBakeLut(shouldBake))}
    />
  );
}

function ImportedLutRow({lut}: {lut: ImportedLut}): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.importedRow}>
      <LutThumbnail palette={lut.thumbnailPalette} size={36} />
      <View style={styles.importedTexts}>
        <AppText numberOfLines={2}>{lut.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {intl.formatMessage(importedInputMessages[lut.input])}
        </AppText>
      </View>
      <IconButton
        icon="delete"
        label={intl.formatMessage(templates.remove, {name: lut.name})}
        color="textSecondary"
        size={40}
        onPress={() => dispatch(requestLutRemoval(lut))}
      />
    </View>
  );
}

export function LutSettingsCard(): ReactElement {
  const importedLuts = useAppSelector(selectImportedLuts);
  return (
    <Card>
      <View style={styles.looks}>
        <LutStrip />
        <IntensityControl />
      </View>
      <BakeRow />
      {importedLuts.map(lut => (
        <ImportedLutRow key={lut.id} lut={lut} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  looks: {gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.xs},
  importedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  importedTexts: {flex: 1, gap: 1},
});
