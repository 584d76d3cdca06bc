import type {ReactElement} from 'react';
import {useIntl, type MessageDescriptor} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {onlyClipMessages, takeMessages} from '../../components/take/messages';
import {PlayableClip} from '../../components/take/PlayableClip';
import {
  formatTakeExtent,
  formatTakeTime,
} from '../../components/take/takeFormatters';
import {getRecoveryCause, getUsableClips} from '../../domain/take/takeQueries';
import type {Take} from '../../domain/take/types';
import {joinDetails} from '../../helpers/formatters';
import {spacing} from '../../helpers/theme';
import {causeMessages, messages} from './messages';

type Props = {take: Take; hasExplanation: boolean};

const CLIP_SIZE = 128;

function getOutcomeMessage(take: Take): MessageDescriptor {
  const [firstClip, secondClip] = getUsableClips(take);
  if (!firstClip) {
    return takeMessages.unreadable;
  }
  return secondClip
    ? messages.bothClips
    : onlyClipMessages[firstClip.orientation];
}

export function RecoveredTake({take, hasExplanation}: Props): ReactElement {
  const intl = useIntl();
  return (
    <View style={styles.container}>
      <View style={styles.clips}>
        {take.clips.map(clip => (
          <PlayableClip key={clip.id} clip={clip} size={CLIP_SIZE} />
        ))}
      </View>
      {hasExplanation && (
        <>
          <AppText variant="title" accessibilityRole="header" isCentered>
            {intl.formatMessage(
              take.state === 'failed'
                ? messages.unreadableTitle
                : messages.title,
            )}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {intl.formatMessage(causeMessages[getRecoveryCause(take)])}{' '}
            {intl.formatMessage(getOutcomeMessage(take))}
          </AppText>
        </>
      )}
      <AppText variant="captionStrong" isCentered>
        {joinDetails(formatTakeTime(intl, take), formatTakeExtent(take))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm},
  clips: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
});
