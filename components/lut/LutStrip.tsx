import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ImportedLut} from '../../domain/lut/importedLut';
import {applyPreset, PRESET_IDS} from '../../domain/lut/presets';
import {createThumbnailPalette} from '../../domain/lut/thumbnail';
import {LOG_CURVES} from '../../domain/lut/transferCurves';
import {colors} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {importLut} from '../../store/lut/importLut';
import {
  selectImportedLuts,
  selectIsLutLocked,
  selectLutId,
} from '../../store/lut/selectors';
import {chooseLut, requestLutRemoval} from '../../store/lut/thunks';
import {selectLogProfile} from '../../store/camera/selectors';
import {selectIsTakeActive} from '../../store/recording/slice';
import {Icon} from '../Icon';
import {LutThumbnail, THUMBNAIL_RADIUS} from './LutThumbnail';
import {LutTile, TILE_INSET} from './LutTile';
import {messages, presetMessages} from './messages';

type Look = {
  id: string | null;
  name: string;
  thumbnailPalette: string;
  importedLut?: ImportedLut;
};

const MAX_PICTURE_SIZE = 58;
const INITIAL_WIDTH = 340;
/** None, the presets and Import fill the width. With more, a tile is cut off to show that the strip scrolls. */
const VISIBLE_TILE_COUNT = {fixed: 5, scrolling: 4.5};

function useLooks(): Look[] {
  const intl = useIntl();
  const importedLuts = useAppSelector(selectImportedLuts);
  const profile = useAppSelector(selectLogProfile) ?? 'appleLog';
  return useMemo(
    () => [
      {
        id: null,
        name: intl.formatMessage(messages.none),
        thumbnailPalette: createThumbnailPalette(linearPixels =>
          linearPixels.map(LOG_CURVES[profile].encode),
        ),
      },
      ...PRESET_IDS.map(id => ({
        id,
        name: intl.formatMessage(presetMessages[id]),
        thumbnailPalette: createThumbnailPalette(linearPixels =>
          applyPreset(linearPixels, id),
        ),
      })),
      ...importedLuts.map(importedLut => ({...importedLut, importedLut})),
    ],
    [importedLuts, intl, profile],
  );
}

/** One tile for each look, and Import. A long press on an imported LUT offers to remove it. */
export function LutStrip(): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const looks = useLooks();
  const lutId = useAppSelector(selectLutId);
  const isLocked = useAppSelector(selectIsLutLocked);
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const {fixed, scrolling} = VISIBLE_TILE_COUNT;
  const tileWidth = width / (looks.length < fixed ? fixed : scrolling);
  const size = Math.min(
    Math.floor(width / fixed) - 2 * TILE_INSET,
    MAX_PICTURE_SIZE,
  );
  const selectedIndex = looks.findIndex(({id}) => id === lutId);
  // Shows the selected tile and the one after it.
  const scrollOffset = Math.max((selectedIndex + 2) * tileWidth - width, 0);
  useEffect(() => {
    scrollView.current?.scrollTo({x: scrollOffset});
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={() =>
        scrollView.current?.scrollTo({x: scrollOffset, animated: false})
      }>
      <View
        accessibilityRole="radiogroup"
        aria-label={intl.formatMessage(messages.luts)}
        style={styles.looks}>
        {looks.map(({id, name, thumbnailPalette, importedLut}) => (
          <LutTile
            key={id ?? 'none'}
            accessibilityRole="radio"
            aria-checked={id === lutId}
            label={name}
            width={tileWidth}
            isSelected={id === lutId}
            disabled={isLocked && id !== lutId}
            onPress={() => dispatch(chooseLut(id))}
            onLongPress={
              importedLut && (() => dispatch(requestLutRemoval(importedLut)))
            }>
            <LutThumbnail palette={thumbnailPalette} size={size} />
          </LutTile>
        ))}
      </View>
      <LutTile
        label={intl.formatMessage(messages.import)}
        accessibilityHint={intl.formatMessage(messages.importHint)}
        width={tileWidth}
        disabled={isTakeActive}
        onPress={() => dispatch(importLut())}>
        <View style={[styles.importPicture, {width: size, height: size}]}>
          <Icon name="plus" size={20} />
        </View>
      </LutTile>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  looks: {flexDirection: 'row'},
  importPicture: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THUMBNAIL_RADIUS,
    backgroundColor: colors.control,
  },
});
