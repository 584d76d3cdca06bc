import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {useAnnouncement} from '../../components/useAnnouncement';
import {spacing} from '../../helpers/theme';
import {messages, templates} from './messages';

type Props = {index: number; count: number; onSelect(index: number): void};

const BUTTON_SIZE = 30;

export function TakePager({index, count, onSelect}: Props): ReactElement {
  const intl = useIntl();
  const position = intl.formatMessage(templates.position, {
    number: index + 1,
    count,
  });
  useAnnouncement(position);
  return (
    <View style={styles.pager}>
      <IconButton
        icon="left"
        label={intl.formatMessage(messages.previous)}
        background="control"
        size={BUTTON_SIZE}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <AppText variant="captionStrong" color="textSecondary" isNumeric>
        {position}
      </AppText>
      <IconButton
        icon="right"
        label={intl.formatMessage(messages.next)}
        background="control"
        size={BUTTON_SIZE}
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
