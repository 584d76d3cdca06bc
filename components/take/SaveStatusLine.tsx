import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {joinDetails} from '../../helpers/formatters';
import type {ColorName} from '../../helpers/theme';
import type {SaveStatus} from '../../store/takes/selectors';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {saveStatusMessages} from './messages';

type Props = {status: SaveStatus; detail?: string};
type StatusIcon = {name: IconName; color: ColorName};

const NO_BREAK_SPACE = '\u00A0';

const WARNING_ICON: StatusIcon = {name: 'warning', color: 'accent'};

const ICONS: Partial<Record<SaveStatus, StatusIcon>> = {
  saving: {name: 'sync', color: 'textSecondary'},
  saved: {name: 'check', color: 'success'},
};

export function SaveStatusLine({status, detail}: Props): ReactElement {
  const text = useIntl().formatMessage(saveStatusMessages[status]);
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon size={14} {...(ICONS[status] ?? WARNING_ICON)} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {detail === undefined
          ? text
          : joinDetails(text, detail.replace(/ /g, NO_BREAK_SPACE))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 5},
  icon: {paddingTop: 2},
  text: {flexShrink: 1},
});
