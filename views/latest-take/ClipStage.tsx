import type {Size} from 'bothways-recorder';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ClipSwitch} from '../../components/take/ClipSwitch';
import {ClipThumbnail} from '../../components/take/ClipThumbnail';
import {PlayableClip} from '../../components/take/PlayableClip';
import type {ClipOrientation} from '../../domain/format/types';
import {getUsableClips} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {formatBytes, formatSize} from '../../helpers/formatters';
import {colors, spacing} from '../../helpers/theme';
import {Tag, TakeTags} from './TakeTags';

type Props = {take: Take; bounds: Size};

const BACKDROP_BLUR_RADIUS = 24;

/** One clip at a time. The stage keeps its size, so that the switch does not move under the finger. */
export function ClipStage({take, bounds}: Props): ReactElement {
  const [orientation, setOrientation] = useState<ClipOrientation>('portrait');
  const clips = getUsableClips(take);
  const clip = clips.find(item => item.orientation === orientation) ?? clips[0];
  const height = Math.min((bounds.width * 9) / 16, bounds.height + spacing.lg);
  if (!clip) {
    return (
      <ClipThumbnail
        clip={take.clips[0] ?? null}
        iconSize={32}
        style={{height}}
      />
    );
  }
  return (
    <View style={styles.container}>
      {clips.length === 2 && (
        <ClipSwitch value={orientation} onSelect={setOrientation} />
      )}
      <ClipThumbnail
        clip={clip}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={{height}}>
        <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        <PlayableClip
          clip={clip}
          size={clip.orientation === 'portrait' ? height : (height * 16) / 9}
        />
        <View style={styles.labels}>
          <TakeTags take={take} />
          <View style={styles.measurements}>
            <Tag text={formatSize(clip)} />
            <Tag text={formatBytes(clip.sizeBytes)} />
          </View>
        </View>
      </ClipThumbnail>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md},
  scrim: {backgroundColor: colors.scrim},
  labels: {
    position: 'absolute',
    inset: spacing.sm,
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  measurements: {flexDirection: 'row', justifyContent: 'space-between'},
});
