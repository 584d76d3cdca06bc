import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {shareMessages} from '../../components/take/messages';
import {hasLocalFile} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {spacing} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import {shareClips} from '../../store/takes/sharing';
import {messages} from './messages';

const ICONS = {portrait: 'mobile', landscape: 'desktop'} as const;

/** In a narrower window an icon would wrap its label. */
const MIN_WIDTH_FOR_ICONS = 370;

/** Offers the clips that have a local file. */
export function ShareButtons({take}: {take: Take}): ReactElement | null {
  const intl = useIntl();
  const dispatch = useAppDispatch();
  const {width, fontScale} = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const clips = take.clips.filter(hasLocalFile);
  const [firstClip, secondClip] = clips;
  if (!firstClip) {
    return null;
  }
  return (
    <>
      <Button
        icon="upload"
        label={
          secondClip
            ? intl.formatMessage(messages.shareBoth)
            : intl.formatMessage(shareMessages[firstClip.orientation])
        }
        onPress={() => dispatch(shareClips(take.id))}
      />
      {secondClip && (
        <View style={styles.row}>
          {clips.map(({orientation}) => (
            <Button
              key={orientation}
              variant="secondary"
              icon={hasIcons ? ICONS[orientation] : undefined}
              label={intl.formatMessage(shareMessages[orientation])}
              onPress={() => dispatch(shareClips(take.id, [orientation]))}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1, paddingHorizontal: spacing.xs},
});
