import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {hasLocalFile} from '../../domain/take/takeQueries';
import type {Clip} from '../../domain/take/types';
import {colors, radii} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {openScreen} from '../../store/navigation';
import {selectIsTakeActive} from '../../store/recording/slice';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {ClipThumbnail} from './ClipThumbnail';
import {playMessages, takeMessages} from './messages';

type Props = {clip: Clip; /** The length of the longer side. */ size: number};

const SHORT_SIDE_RATIO = 9 / 16;

/** A thumbnail that opens the Player, if the clip has a local file and no take is running. */
export function PlayableClip({clip, size}: Props): ReactElement {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const isTakeActive = useAppSelector(selectIsTakeActive);
  const {takeId, orientation} = clip;
  const shortSide = size * SHORT_SIDE_RATIO;
  const frame =
    orientation === 'portrait'
      ? {width: shortSide, height: size}
      : {width: size, height: shortSide};
  if (!hasLocalFile(clip)) {
    return <ClipThumbnail clip={clip} iconSize={26} style={frame} />;
  }
  const badgeSize = Math.min(shortSide / 2, 44);
  return (
    <Touchable
      aria-label={intl.formatMessage(playMessages[orientation])}
      accessibilityHint={
        isTakeActive
          ? intl.formatMessage(takeMessages.playbackLocked)
          : undefined
      }
      disabled={isTakeActive}
      onPress={() =>
        dispatch(openScreen({name: 'Player', params: {takeId, orientation}}))
      }
      style={frame}>
      <ClipThumbnail clip={clip} style={frame}>
        <View style={[styles.badge, {width: badgeSize, height: badgeSize}]}>
          <Icon name="play" size={badgeSize / 2} />
        </View>
      </ClipThumbnail>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    // A triangle looks centred when it is slightly right of the centre.
    paddingLeft: 2,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
