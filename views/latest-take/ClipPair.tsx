import type {Size} from 'bothways-recorder';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PlayableClip} from '../../components/take/PlayableClip';
import type {Take} from '../../domain/take/types';
import {orientationMessages} from '../../helpers/formatMessages';
import {formatBytes, formatSize} from '../../helpers/formatters';
import {spacing} from '../../helpers/theme';
import {TakeTags} from './TakeTags';

type Props = {take: Take; bounds: Size};

const GAP = 10;
const TAGS_HEIGHT = 30;
/** At one scale, the two clips are this many times as wide as their longer side. */
const WIDTH_RATIO = 1 + 9 / 16;

/** The clips of two cameras, side by side. */
export function ClipPair({take, bounds}: Props): ReactElement {
  const intl = useIntl();
  const portrait = Math.min((bounds.width - GAP) / WIDTH_RATIO, bounds.height);
  const landscape = Math.min(
    bounds.width - GAP - (portrait * 9) / 16,
    ((portrait - TAGS_HEIGHT) * 16) / 9,
  );
  const sizes = {portrait, landscape};
  return (
    <View style={styles.pair}>
      {take.clips.map(clip => (
        <View
          key={clip.id}
          style={[
            styles.column,
            clip.orientation === 'landscape' && styles.landscapeColumn,
          ]}>
          {clip.orientation === 'landscape' && (
            <View style={styles.tags}>
              <TakeTags take={take} />
            </View>
          )}
          <PlayableClip clip={clip} size={sizes[clip.orientation]} />
          <View accessible>
            <AppText variant="bodyStrong">
              {intl.formatMessage(orientationMessages[clip.orientation])}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatSize(clip)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatBytes(clip.sizeBytes)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {flexDirection: 'row', gap: GAP},
  column: {justifyContent: 'flex-end', gap: spacing.sm},
  landscapeColumn: {flex: 1},
  tags: {flexGrow: 1, justifyContent: 'flex-end'},
});
