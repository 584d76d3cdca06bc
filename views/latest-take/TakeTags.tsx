import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {Take} from '../../domain/take/types';
import {modeMessages} from '../../helpers/formatMessages';
import {colors, radii, spacing} from '../../helpers/theme';
import {messages} from './messages';

export function Tag({text}: {text: string}): ReactElement {
  return (
    <View style={styles.tag}>
      <AppText variant="label" isCompact>
        {text}
      </AppText>
    </View>
  );
}

/** How the take was recorded, where that differs from an ordinary single-lens take. */
export function TakeTags({take}: {take: Take}): ReactElement {
  const intl = useIntl();
  const tags = [
    take.mode !== 'single' && intl.formatMessage(modeMessages[take.mode]),
    take.timelapse && intl.formatMessage(messages.timelapse),
    take.clips.some(({log}) => log) && intl.formatMessage(messages.log),
    take.watermarked && intl.formatMessage(messages.watermarked),
  ].filter(tag => tag !== false);
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Tag key={tag} text={tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.label,
    backgroundColor: colors.control,
  },
});
