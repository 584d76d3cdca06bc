import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {estimateMinutesLeft} from '../../../domain/format/storageEstimate';
import {selectCurrentPlan} from '../../../store/camera/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectFreeBytes, selectStorageLevel} from '../../../store/storage';
import type {RootState} from '../../../store/types';
import {templates} from '../messages';

const MAX_HOURS_WITH_MINUTES = 9;

function selectMinutesLeft(state: RootState): number | null {
  const plan = selectCurrentPlan(state);
  const freeBytes = selectFreeBytes(state);
  return plan && freeBytes !== null
    ? Math.floor(estimateMinutesLeft(freeBytes, plan))
    : null;
}

export function TimeLeft(): ReactElement | null {
  const intl = useIntl();
  const minutesLeft = useAppSelector(selectMinutesLeft);
  const storageLevel = useAppSelector(selectStorageLevel);
  if (minutesLeft === null || storageLevel === 'full') {
    return null;
  }
  const hours = Math.floor(minutesLeft / 60);
  const minutes = hours > MAX_HOURS_WITH_MINUTES ? 0 : minutesLeft % 60;
  return (
    <AppText
      variant="caption"
      color={storageLevel === 'low' ? 'accent' : 'textSecondary'}
      isNumeric
      isCompact
      numberOfLines={2}
      style={styles.text}>
      {hours > 0
        ? intl.formatMessage(templates.hoursLeft, {hours, minutes})
        : intl.formatMessage(templates.minutesLeft, {minutes})}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {textAlign: 'right', fontSize: 12},
});
